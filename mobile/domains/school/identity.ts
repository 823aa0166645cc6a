import type { SchoolName } from '@kayoeru/contract/school';
import type { TintName } from '@/tokens';

const TINTS: readonly TintName[] = ['blue', 'rose', 'green', 'violet', 'amber', 'cyan'];

/** The tint that a school keeps on every screen. */
export function tintOf(schoolId: string): TintName {
  let hash = 0;
  for (const character of schoolId) hash = (hash * 31 + (character.codePointAt(0) ?? 0)) % 9973;
  return TINTS[hash % TINTS.length] ?? 'blue';
}

/** What parents call the school, for where room is short. */
export function briefName({ name, shortName }: SchoolName): string {
  return shortName ?? name;
}

const FOUNDER = /^.*?[都県市区]立(?=.)/u;

/** The character on a school's tile. A founder such as 都立 is passed over, since many schools share it. */
export function initialOf(school: SchoolName): string {
  const [initial = ''] = briefName(school).replace(FOUNDER, '');
  return initial;
}
