export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  button: 50,
  pill: 34,
  tile: 40,
  smallTile: 34,
  dot: 8,
  /** A wide window gets a centred column. */
  column: 640,
} as const;

export const glyphSize = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 } as const;
export type GlyphSize = keyof typeof glyphSize;
