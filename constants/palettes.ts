const light = {
  background: '#FFFFFF',
  surface: '#F8FAF9',
  border: '#E2E8E5',
  /** The edge of a text field, which has to be seen to be found. */
  outline: '#85948B',
  text: '#1B4332',
  muted: '#5C6C63',
  primary: '#1B4332',
  onPrimary: '#FFFFFF',
  selected: '#EDF6F0',
  /** For ornament only: too pale for text on white. */
  gold: '#C4A35A',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  scrim: '#0A140F8C',
  notice: '#FFF8E6',
  noticeBorder: '#EBD9A7',
  onNotice: '#7A4E0B',
  hero: '#1B4332',
  onHero: '#FFFFFF',
  heroAccent: '#D4B96A',
  heroTrack: '#49695B',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  background: '#0F1A14',
  surface: '#1A2E23',
  border: '#2D4A3A',
  outline: '#5C7C6A',
  text: '#E8F0EC',
  muted: '#9BA6A0',
  primary: '#7CC4A0',
  onPrimary: '#0F1A14',
  selected: '#203B2D',
  gold: '#D4B96A',
  danger: '#F2A59D',
  onDanger: '#0F1A14',
  scrim: '#000000A6',
  notice: '#2B2915',
  noticeBorder: '#574C26',
  onNotice: '#E6CF8B',
  hero: '#1B4332',
  onHero: '#F4F8F6',
  heroAccent: '#D4B96A',
  heroTrack: '#49695B',
};

const night: Palette = {
  ...dark,
  background: '#0D1B2A',
  surface: '#1B2838',
  border: '#2A3F54',
  outline: '#5B7790',
  text: '#E8E8E8',
  muted: '#8BA4B8',
  primary: '#D4B96A',
  onPrimary: '#0D1B2A',
  selected: '#24384D',
  onDanger: '#0D1B2A',
  notice: '#262C2E',
};

const amber: Palette = {
  ...dark,
  background: '#160F09',
  surface: '#261B10',
  border: '#3A2A19',
  outline: '#82694A',
  text: '#DDBF94',
  muted: '#A58B68',
  primary: '#C99A52',
  onPrimary: '#160F09',
  selected: '#33240F',
  gold: '#C99A52',
  danger: '#E09A7A',
  onDanger: '#160F09',
  notice: '#33240F',
  noticeBorder: '#54401F',
  onNotice: '#DDBF94',
};

export const palettes = { light, dark, night, amber };
export type ThemeName = keyof typeof palettes;
