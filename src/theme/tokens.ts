import type { TextStyle } from 'react-native';

export const LIGHT_PALETTE = {
  background: '#FFFFFF',
  surface: '#F4F8FE',
  /** The selected segment. */
  raised: '#FFFFFF',
  border: '#DCE6F3',
  outline: '#7A8CA3',
  text: '#10233A',
  textSecondary: '#55657A',
  primary: '#115BA1',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0EBF8',
  header: '#115BA1',
  headerAccent: '#0C4B87',
  headerTile: 'rgba(255, 255, 255, 0.12)',
  onHeader: '#FFFFFF',
  chartBar: '#568FC9',
  success: '#1B6B3A',
  successContainer: '#E0F3E7',
  warning: '#8A5200',
  warningContainer: '#FFF0D4',
  error: '#B3261E',
  errorContainer: '#FDE6E4',
  fullyOn: '#0B7268',
  fullyOff: '#5B46B5',
  cleanupPending: '#A8480B',
  inverseSurface: '#10233A',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#86BCF5',
  backdrop: 'rgba(6, 18, 34, 0.55)',
  plateBackground: '#0C3763',
};

export type Palette = typeof LIGHT_PALETTE;
export type PaletteColor = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#0B1522',
  surface: '#132236',
  raised: '#0F1C2D',
  border: '#243A55',
  outline: '#6F86A3',
  text: '#EAF1FA',
  textSecondary: '#A3B4C9',
  primary: '#86BCF5',
  onPrimary: '#06213D',
  primaryContainer: '#1B3554',
  header: '#123F6D',
  headerAccent: '#0E3359',
  headerTile: 'rgba(255, 255, 255, 0.12)',
  onHeader: '#FFFFFF',
  chartBar: '#4C82BA',
  success: '#7FD8A0',
  successContainer: '#12331F',
  warning: '#F5C46B',
  warningContainer: '#3A2A0C',
  error: '#FF9C94',
  errorContainer: '#431A18',
  fullyOn: '#63D2C5',
  fullyOff: '#B9A9FF',
  cleanupPending: '#FFAE78',
  inverseSurface: '#EAF1FA',
  onInverseSurface: '#10233A',
  inversePrimary: '#115BA1',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  plateBackground: '#0C3763',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { foreground: PaletteColor; container: PaletteColor }> = {
  neutral: { foreground: 'textSecondary', container: 'primaryContainer' },
  primary: { foreground: 'primary', container: 'primaryContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { pill: 8, control: 12, card: 14, sheet: 24 } as const;
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 760;

/** Below these window sizes, decoration gives way to content. */
export const SMALL_WINDOW = { width: 360, height: 640 } as const;

/** The largest text scale for labels inside a shape that cannot grow, such as a badge. */
export const COMPACT_FONT_SCALE = 1.3;

/** Android ignores `fontWeight` on a custom font, so each weight is its own family. */
export const TYPEFACES = {
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  mono: 'JetBrainsMono_500Medium',
} as const;

/** For the variants that show figures in columns. */
const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] } satisfies TextStyle;

export const TEXT_STYLES = {
  metric: { fontFamily: TYPEFACES.bold, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: TYPEFACES.bold, fontSize: 23, lineHeight: 31 },
  title: { fontFamily: TYPEFACES.bold, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: TYPEFACES.bold, fontSize: 17, lineHeight: 21, ...TABULAR_FIGURES },
  heading: { fontFamily: TYPEFACES.bold, fontSize: 15, lineHeight: 21, ...TABULAR_FIGURES },
  button: { fontFamily: TYPEFACES.semiBold, fontSize: 15, lineHeight: 20 },
  paragraph: { fontFamily: TYPEFACES.medium, fontSize: 15, lineHeight: 23 },
  body: { fontFamily: TYPEFACES.medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: TYPEFACES.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: TYPEFACES.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: TYPEFACES.medium, fontSize: 12, lineHeight: 17 },
  captionStrong: {
    fontFamily: TYPEFACES.semiBold,
    fontSize: 12,
    lineHeight: 17,
    ...TABULAR_FIGURES,
  },
  micro: { fontFamily: TYPEFACES.semiBold, fontSize: 11, lineHeight: 14 },
  keyLarge: { fontFamily: TYPEFACES.mono, fontSize: 18, lineHeight: 24 },
  key: { fontFamily: TYPEFACES.mono, fontSize: 14, lineHeight: 20 },
  keySmall: { fontFamily: TYPEFACES.mono, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
