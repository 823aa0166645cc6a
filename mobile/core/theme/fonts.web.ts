import { useEffect } from 'react';

/** The web gets the typeface in slices by character range, from our own server, and never waits for it. */
export function useTypeface(): boolean {
  useEffect(() => {
    const sheet = Object.assign(document.createElement('link'), { rel: 'stylesheet', href: '/fonts/noto-sans-jp.css' });
    document.head.append(sheet);
    return () => sheet.remove();
  }, []);
  return true;
}
