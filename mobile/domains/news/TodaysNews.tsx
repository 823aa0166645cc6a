import type { ReactNode } from 'react';

export function TodaysNews(): ReactNode {
  return null; // UNBUILT
}
