/** One family per weight and style: Android ignores `fontWeight` and `fontStyle` on these. */
export const fontFamilies = {
  heading: 'Poppins_600SemiBold',
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  strong: 'Inter_600SemiBold',
  strongItalic: 'Inter_600SemiBold_Italic',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.heading, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fontFamilies.heading, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fontFamilies.heading, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.strong, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.strong, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.strong, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textVariants;
