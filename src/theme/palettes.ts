/** "system" is light or dark, as the phone is. */
export const THEME_NAMES = ['light', 'dark', 'pink', 'system'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

const light = {
  backdropStart: '#FFFFFF',
  backdropEnd: '#B1F0F7',
  card: '#FFFFFF',
  tintedCard: '#EAF8FF',
  track: '#B8E0E7',
  bar: '#A1C6D0',
  primary: '#133E87',
  onPrimary: '#FFFFFF',
  text: '#1C1C1E',
  muted: '#555555',
  mutedChip: '#E2E6E9',
  good: '#1E6B41',
  goodChip: '#DDF3E5',
  bad: '#B22222',
  badChip: '#FCE4E2',
  caution: '#7A4F00',
  cautionChip: '#FFEFC7',
  planLine: '#B56A00',
  topStone: '#F0A500',
  switchOff: '#8A949B',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string> & {isDark: boolean};

const dark: Palette = {
  isDark: true,
  backdropStart: '#1C1C1E',
  backdropEnd: '#114D5B',
  card: '#2C2C2E',
  tintedCard: '#23363F',
  track: '#3A5560',
  bar: '#2F4A54',
  primary: '#8CC4FF',
  onPrimary: '#0B1F44',
  text: '#F5F7F8',
  muted: '#C2CCD1',
  mutedChip: '#3A3F44',
  good: '#7EE0A3',
  goodChip: '#1E3D2B',
  bad: '#FFA8A0',
  badChip: '#4A2524',
  caution: '#FFD27A',
  cautionChip: '#463813',
  planLine: '#F0A500',
  topStone: '#F0A500',
  switchOff: '#737D84',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

const pink: Palette = {
  ...light,
  isDark: false,
  backdropEnd: '#FBCFE0',
  tintedCard: '#FFF0F6',
  track: '#F6CFDE',
  bar: '#EDB1C8',
  primary: '#9C1458',
};

export const PALETTES: Record<Exclude<ThemeName, 'system'>, Palette> = {
  light: {...light, isDark: false},
  dark,
  pink,
};
