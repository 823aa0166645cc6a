import { WebUrl } from '@kayoeru/contract/input';
import { router } from 'expo-router';
import { useAppDispatch } from '@/core/store/hooks';
import { defineRemembered } from '@/core/store/remembered';

/** Kept out of the route, so that no link from outside can show a page of its choice under the app's name. */
export const openedPage = defineRemembered('openedPage', WebUrl.nullable(), null);

/** Opens an address in the in-app browser. Only `http` and `https` open. */
export function useOpenLink(): (url: string) => void {
  const dispatch = useAppDispatch();
  return (url) => {
    dispatch(openedPage.set(url));
    router.push('/browser');
  };
}
