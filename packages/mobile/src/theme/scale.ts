export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radius = { field: 12, card: 16, sheet: 24, pill: 999 } as const;
export const size = { target: 44, row: 56, column: 560 } as const;

export const fontFamily = { regular: 'Inter-Regular', strong: 'Inter-SemiBold' } as const;

export const typeScale = {
  title: { fontSize: 28, lineHeight: 34 },
  bar: { fontSize: 20, lineHeight: 28 },
  entry: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 20 },
  tab: { fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typeScale;
