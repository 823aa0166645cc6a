import type { ReactElement } from 'react';

export const STACK_PRESENTATION = 'card';

/** A navigator's `screenLayout`. Native navigators hide unfocused screens themselves, so it adds no wrapper. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
