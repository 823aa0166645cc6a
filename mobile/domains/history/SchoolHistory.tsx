import type { SchoolDetail } from '@kayoeru/contract/school';
import type { ReactNode } from 'react';

export function SchoolHistory(_props: { school: SchoolDetail }): ReactNode {
  return null; // UNBUILT
}
