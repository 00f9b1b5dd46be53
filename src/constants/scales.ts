export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { tag: 6, tile: 10, control: 14, card: 20, sheet: 28, pill: 999 } as const;

export const ELEVATION = {
  card: '0 2px 8px rgba(15, 23, 42, 0.07)',
  floating: '0 6px 20px rgba(15, 23, 42, 0.18)',
} as const;

export const MIN_TARGET_SIZE = 44;
export const INPUT_HEIGHT = 48;
export const MAX_FORM_WIDTH = 720;
export const CENTERED_COLUMN = { alignSelf: 'center', width: '100%', maxWidth: MAX_FORM_WIDTH } as const;

/** Fixed headers grow less than other text, as the system's own do, so that they leave the content room. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILY.heavy, fontSize: 34, lineHeight: 42 },
  hero: { fontFamily: FONT_FAMILY.heavy, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILY.heavy, fontSize: 22, lineHeight: 28 },
  large: { fontFamily: FONT_FAMILY.regular, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  mono: { fontFamily: FONT_FAMILY.mono, fontSize: 14, lineHeight: 20 },
  smallLabel: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONT_FAMILY.semibold, fontSize: 11, lineHeight: 14, letterSpacing: -0.4 },
} as const;
