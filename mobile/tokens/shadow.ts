export const shadow = {
  low: '0 1px 3px rgba(0, 0, 0, 0.14)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.14)',
  accent: '0 4px 12px rgba(29, 97, 231, 0.35)',
} as const;
