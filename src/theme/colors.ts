export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEDE7',
  /** The groove of a segmented control or a progress indicator. */
  track: '#E7E4DC',
  /** The selected segment, which lies on `track`. */
  thumb: '#FFFFFF',
  border: '#E1DED6',
  /** The outline of an unchecked control, at 3:1 against `surface`. */
  borderStrong: '#848E8B',
  text: '#16211F',
  textSecondary: '#56625F',
  primary: '#0B6E66',
  onPrimary: '#FFFFFF',
  primarySoft: '#DCEFEB',
  taken: '#1A7043',
  takenSoft: '#DFF2E5',
  late: '#8A5200',
  lateSoft: '#FCEFD2',
  lateFill: '#E09A26',
  missed: '#B02E26',
  missedSoft: '#FBE4E1',
  inverseSurface: '#16211F',
  onInverseSurface: '#FFFFFF',
  onPersonColor: '#FFFFFF',
  morning: '#C96F12',
  afternoon: '#B07F00',
  evening: '#6558D3',
  scrim: '#0E141380',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0E1413',
  surface: '#1A2221',
  surfaceMuted: '#26302E',
  track: '#2B3634',
  thumb: '#46534F',
  border: '#303B39',
  borderStrong: '#74827E',
  text: '#EFF3F1',
  textSecondary: '#A3B0AC',
  primary: '#5FD0C0',
  onPrimary: '#05231F',
  primarySoft: '#163833',
  taken: '#76D69C',
  takenSoft: '#173424',
  late: '#F2C261',
  lateSoft: '#3A2E12',
  lateFill: '#F2C261',
  missed: '#FF9C92',
  missedSoft: '#41201D',
  inverseSurface: '#EFF3F1',
  onInverseSurface: '#0E1413',
  onPersonColor: '#FFFFFF',
  morning: '#F5A65B',
  afternoon: '#F5CB4B',
  evening: '#AFA3FF',
  scrim: '#000000B3',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type Tone = 'neutral' | 'primary' | 'taken' | 'late' | 'missed';

/** The text and fill colors of a badge, banner or other tinted area. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  taken: { foreground: 'taken', background: 'takenSoft' },
  late: { foreground: 'late', background: 'lateSoft' },
  missed: { foreground: 'missed', background: 'missedSoft' },
};
