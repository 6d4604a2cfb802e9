/** Each value is both the PostScript name (iOS) and the file name (Android) of a font asset. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  extraBold: 'BricolageGrotesque-ExtraBold',
  serif: 'SourceSerif4-Regular',
  serifItalic: 'SourceSerif4-Italic',
  serifBold: 'SourceSerif4-SemiBold',
};

export type FontName = keyof typeof fonts;
