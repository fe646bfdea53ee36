// Each weight is its own family: Android selects a bundled font by file name.
export const Fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  mono: 'JetBrainsMono-Regular',
};

const defineStyle = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const TypeScale = {
  display: defineStyle(Fonts.extraBold, 28, 34, -0.6),
  title: defineStyle(Fonts.extraBold, 18, 24, -0.3),
  heading: defineStyle(Fonts.extraBold, 16, 22, -0.2),
  subheading: defineStyle(Fonts.extraBold, 14, 19, -0.1),
  label: defineStyle(Fonts.bold, 15, 20),
  labelSmall: defineStyle(Fonts.bold, 13, 18),
  button: defineStyle(Fonts.semiBold, 14, 19),
  badge: defineStyle(Fonts.semiBold, 12, 16),
  tab: defineStyle(Fonts.semiBold, 11, 15),
  body: defineStyle(Fonts.regular, 15, 21),
  bodySmall: defineStyle(Fonts.regular, 13, 18),
  caption: defineStyle(Fonts.regular, 12, 16),
  kicker: {
    ...defineStyle(Fonts.extraBold, 11, 15, 0.8),
    textTransform: 'uppercase',
  },
  monoDisplay: defineStyle(Fonts.mono, 56, 70),
  monoLarge: defineStyle(Fonts.mono, 18, 24),
  mono: defineStyle(Fonts.mono, 14, 19),
  monoSmall: defineStyle(Fonts.mono, 11, 15),
};
