import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

/** With `card`, the previous screen gets `display: none`, and its lists measure a size and scroll offset of 0. */
export const STACK_PRESENTATION = 'transparentModal';

/** A navigator's `screenLayout`. An unfocused screen keeps its layout, but is neither painted nor focusable. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <VisibleWhenFocused>{children}</VisibleWhenFocused>;
}

function VisibleWhenFocused({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <div style={{ display: 'contents', visibility: isFocused ? 'inherit' : 'hidden' }}>{children}</div>;
}
