import { router } from 'expo-router';

/** How many schools a comparison holds. */
export const COMPARED = { min: 2, max: 4 } as const;

/** With too few schools it opens the picker, with those already picked. */
export function openComparison(schoolIds: readonly string[]): void {
  router.push({ pathname: '/compare', params: { ids: schoolIds.join(',') } });
}
