import { useSyncExternalStore } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

let current: Toast | null = null;
const watchers = new Set<() => void>();

/** Shows a short message at the foot of the screen, in place of any other. Null takes it away. */
export function showToast(toast: Toast | null): void {
  current = toast;
  for (const notify of watchers) notify();
}

function watch(notify: () => void): () => void {
  watchers.add(notify);
  return () => watchers.delete(notify);
}

export function useToast(): Toast | null {
  return useSyncExternalStore(watch, () => current);
}
