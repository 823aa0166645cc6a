import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { useFonts } from 'expo-font';

/** Loads the bundled typeface, and says whether text can be drawn yet. */
export function useTypeface(): boolean {
  const [isLoaded, error] = useFonts({ NotoSansJP_400Regular, NotoSansJP_700Bold });
  return isLoaded || error !== null;
}
