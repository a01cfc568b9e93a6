/** A weight is selected by family; Android ignores a custom family that is combined with fontWeight. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;
export type FontWeightName = keyof typeof fonts;

interface TextVariantStyle {
  weight: FontWeightName;
  fontSize: number;
  lineHeight: number;
  /** The limit on the system text size. Large styles grow less, as the platforms' own do. */
  maxScale: number;
}

export const textVariants = {
  counter: { weight: 'bold', fontSize: 60, lineHeight: 70, maxScale: 1.1 },
  display: { weight: 'bold', fontSize: 44, lineHeight: 56, maxScale: 1.2 },
  title: { weight: 'semibold', fontSize: 26, lineHeight: 34, maxScale: 1.4 },
  subtitle: { weight: 'semibold', fontSize: 22, lineHeight: 31, maxScale: 1.6 },
  heading: { weight: 'semibold', fontSize: 18, lineHeight: 26, maxScale: 1.8 },
  barTitle: { weight: 'medium', fontSize: 17, lineHeight: 24, maxScale: 1.3 },
  label: { weight: 'medium', fontSize: 16, lineHeight: 22, maxScale: 2 },
  reading: { weight: 'regular', fontSize: 16, lineHeight: 25, maxScale: 2 },
  body: { weight: 'regular', fontSize: 15, lineHeight: 22, maxScale: 2 },
  smallLabel: { weight: 'medium', fontSize: 14, lineHeight: 20, maxScale: 2 },
  caption: { weight: 'regular', fontSize: 13, lineHeight: 19, maxScale: 2 },
  /** For text in a shape of fixed size, such as a calendar day or a medal. */
  cell: { weight: 'medium', fontSize: 13.5, lineHeight: 18, maxScale: 1.2 },
  tag: { weight: 'medium', fontSize: 12, lineHeight: 17, maxScale: 2 },
  /** For tab labels and chart axes. */
  micro: { weight: 'medium', fontSize: 11, lineHeight: 15, maxScale: 1.1 },
} as const satisfies Record<string, TextVariantStyle>;
export type TextVariant = keyof typeof textVariants;
