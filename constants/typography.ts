export type Face = 'interface' | 'story';
export type Weight = 'regular' | 'bold';

interface TypeStyle {
  face: Face;
  weight: Weight;
  size: number;
  /** Line height, as a multiple of the size. */
  leading: number;
}

export const typeScale = {
  caption: { face: 'interface', weight: 'regular', size: 12, leading: 1.35 },
  small: { face: 'interface', weight: 'regular', size: 14, leading: 1.4 },
  body: { face: 'interface', weight: 'regular', size: 16, leading: 1.4 },
  heading: { face: 'interface', weight: 'bold', size: 18, leading: 1.35 },
  title: { face: 'interface', weight: 'bold', size: 24, leading: 1.35 },
  storyTitle: { face: 'story', weight: 'bold', size: 24, leading: 1.3 },
  story: { face: 'story', weight: 'regular', size: 18, leading: 1.65 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typeScale;

/** Arabic and Devanagari carry marks above and below the line, which a Latin line height clips. */
export const extraLeading = { latin: 0, arabic: 0.35, devanagari: 0.25, han: 0.1 };
export type Script = keyof typeof extraLeading;

/** The phone's text size is followed up to 200%. */
export const MAX_FONT_SCALE = 2;
