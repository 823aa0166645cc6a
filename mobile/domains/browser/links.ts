import { WebUrl } from '@kayoeru/contract/input';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { useAppDispatch } from '@/core/store/hooks';
import { defineRemembered } from '@/core/store/remembered';

/** Kept out of the route, so that no link from outside can show a page of its choice under the app's name. */
export const openedPage = defineRemembered('openedPage', WebUrl.nullable(), null);

const PDF_ADDRESS = /^https?:\/\/[^?#]+\.pdf($|[?#])/i;

/** Android's web view stays blank on a PDF, so there the system opens it. Says whether it has. */
export function handOverPdf(url: string): boolean {
  const isForSystem = Platform.OS === 'android' && PDF_ADDRESS.test(url);
  if (isForSystem) void Linking.openURL(url);
  return isForSystem;
}

/** Opens an address in the in-app browser. Only `http` and `https` open. */
export function useOpenLink(): (url: string) => void {
  const dispatch = useAppDispatch();
  return (url) => {
    if (handOverPdf(url)) return;
    dispatch(openedPage.set(url));
    router.push('/browser');
  };
}
