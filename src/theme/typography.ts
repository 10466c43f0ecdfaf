/** Each weight is a font family of its own, because Android does not select a loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extrabold: 'Figtree_800ExtraBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TypeSpecification {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  /** Text that is already large grows less, as the systems' own titles do. */
  maxScale?: number;
}

const VARIANTS = {
  screenTitle: { size: 34, lineHeight: 41, weight: 'extrabold', letterSpacing: -0.6, maxScale: 1.25 },
  title: { size: 26, lineHeight: 32, weight: 'extrabold', letterSpacing: -0.4, maxScale: 1.45 },
  heading: { size: 22, lineHeight: 28, weight: 'bold', letterSpacing: -0.2, maxScale: 1.65 },
  section: { size: 19, lineHeight: 25, weight: 'bold', maxScale: 1.85 },
  item: { size: 17, lineHeight: 22, weight: 'bold' },
  body: { size: 17, lineHeight: 23, weight: 'regular' },
  secondary: { size: 15, lineHeight: 20, weight: 'regular' },
  label: { size: 13, lineHeight: 18, weight: 'semibold' },
} satisfies Record<string, TypeSpecification>;

export type TextVariant = keyof typeof VARIANTS;
export const TYPE_SCALE: Record<TextVariant, TypeSpecification> = VARIANTS;
