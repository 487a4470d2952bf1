const SIZES = [16, 18, 20, 24, 28] as const;

export const TEXT_STEPS = SIZES.length;

export const fontSizeOf = (step: number) => SIZES[step - 1] ?? SIZES[2];
