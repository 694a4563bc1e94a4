export const colors = {
  background: '#0E0B12',
  backgroundTop: '#1C1424',
  surface: '#1B1620',
  surfaceRaised: '#27202D',
  divider: '#29222F',
  inputBorder: '#6E6072',
  text: '#EBDCCB',
  textMuted: '#B9AAA4',
  accent: '#E5A65E',
  onAccent: '#21140A',
  accentSurface: '#2B1F1A',
  accentBorder: '#4D3622',
  accentGradientStart: '#36241D',
  accentGradientEnd: '#1F1519',
  danger: '#F29C8C',
  dangerSurface: '#3A1C1C',
  artLightStart: '#EDB873',
  artLightEnd: '#D0853F',
  artWall: '#2C2235',
  artWindow: '#130F18',
} as const;
export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { cell: 12, field: 18, card: 22, sheet: 32, round: 999 } as const;

export const sizes = { minTarget: 48, button: 58, icon: 24, smallIcon: 20 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const durationsMs = { control: 240, reveal: 700, pulse: 900 } as const;

/** The largest system text size that the layouts are designed for. */
export const MAX_FONT_SCALE = 2;

export const fontFamilies = {
  serif: 'Fraunces_400Regular',
  light: 'Figtree_300Light',
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.serif, fontSize: 44, lineHeight: 54 },
  title: { fontFamily: fontFamilies.serif, fontSize: 34, lineHeight: 42 },
  heading: { fontFamily: fontFamilies.serif, fontSize: 26, lineHeight: 32 },
  smallHeading: { fontFamily: fontFamilies.serif, fontSize: 20, lineHeight: 25 },
  countdown: { fontFamily: fontFamilies.light, fontSize: 54, lineHeight: 62 },
  countdownCompact: { fontFamily: fontFamilies.light, fontSize: 42, lineHeight: 52 },
  digit: { fontFamily: fontFamilies.regular, fontSize: 28, lineHeight: 36 },
  name: { fontFamily: fontFamilies.semiBold, fontSize: 20, lineHeight: 26 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: fontFamilies.semiBold, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 18, lineHeight: 25 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
} as const;
export type TextVariant = keyof typeof typography;
