import type { ReactNode } from 'react';

export function AlertReceiver(): ReactNode {
  return null; // UNBUILT
}
