import type { TextStyle } from 'react-native';

export const typeface: Record<'regular' | 'bold', TextStyle> = {
  regular: { fontFamily: 'NotoSansJP_400Regular', includeFontPadding: false },
  bold: { fontFamily: 'NotoSansJP_700Bold', includeFontPadding: false },
};
