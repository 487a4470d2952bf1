export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radius = { button: 12, card: 14, chip: 22, sheet: 24 } as const;

export const TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 52;
/** Keeps lines readable on tablets and open foldables. */
export const MAX_CONTENT_WIDTH = 600;
