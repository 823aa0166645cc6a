import type { SchoolDetail } from '@kayoeru/contract/school';
import type { ReactNode } from 'react';

export function MemoEditor(_props: { school: SchoolDetail }): ReactNode {
  return null; // UNBUILT
}
