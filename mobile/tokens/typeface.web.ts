import type { TextStyle } from 'react-native';

// The system's own faces show until ours has arrived.
const fontFamily = '"Noto Sans JP", "Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic", system-ui, sans-serif';

export const typeface: Record<'regular' | 'bold', TextStyle> = {
  regular: { fontFamily, fontWeight: '400' },
  bold: { fontFamily, fontWeight: '700' },
};
