/** The app is always dark, so that the art is the only strong color. */
export const colors = {
  background: '#090C0E',
  surface: '#12181B',
  raised: '#1B2327',
  selected: '#344249',
  hairline: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  canvas: '#000000',
  text: '#F6F8F8',
  secondary: '#9AA8AD',
  disabled: '#56646A',
  accent: '#70C1B3',
  warning: '#FFD166',
  destructive: '#FF5C82',
  xAxis: '#F3FFBD',
  yAxis: '#70C1B3',
  lens: '#C9B6FF',
};

/** Each name is both a font's file name, which Android uses, and its PostScript name, for iOS. */
export const fonts = {
  title: 'Fraunces-Medium',
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  monospace: 'JetBrainsMono-Regular',
};

/** The variants of `Text`. */
export const typography = {
  display: {fontFamily: fonts.title, fontSize: 32, lineHeight: 38},
  title: {fontFamily: fonts.title, fontSize: 22, lineHeight: 28},
  titleSmall: {fontFamily: fonts.title, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 22},
  bodyBold: {fontFamily: fonts.bold, fontSize: 15, lineHeight: 22},
  caption: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  captionBold: {fontFamily: fonts.bold, fontSize: 13, lineHeight: 18},
  label: {fontFamily: fonts.bold, fontSize: 11, lineHeight: 16},
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  value: {fontFamily: fonts.monospace, fontSize: 13, lineHeight: 18},
  valueLarge: {fontFamily: fonts.monospace, fontSize: 17, lineHeight: 24},
};

/** The largest system text scale that the layouts support. */
export const MAX_FONT_SCALE = 1.4;

/** The largest text scale at which a full row of labelled controls fits a small phone. */
export const MAX_ROW_FONT_SCALE = 1.15;

/** Gaps and margins, in points. `screen` is the side margin of a screen. */
export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xxl: 32};

/** Corner radii, in points. */
export const radii = {control: 14, button: 16, card: 18, sheet: 24, round: 999};

/** Dimensions of controls and layout regions, in points. */
export const sizes = {
  touchTarget: 44,
  button: 52,
  header: 60,
  icon: 20,
  maxContentWidth: 600,
  sidebar: 400,
};

/** The style of content that fills a phone's width, and is centered on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
};

/** In the units of Lucide's 24 × 24 grid. */
export const ICON_STROKE_WIDTH = 1.75;

/** The duration of a sheet's transition, and of the canvas's that follows it. */
export const TRANSITION_MS = 220;

/** The longest time between the two taps of a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 350;
