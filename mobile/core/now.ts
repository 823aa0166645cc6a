import { MINUTE_MS } from '@kayoeru/contract/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed as each minute begins and when the app comes back to the front. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const renew = (): void => setNow(new Date());
    const timer = setTimeout(renew, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const returning = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      returning.remove();
    };
  }, [now]);
  return now;
}
