import { Profile } from '@kayoeru/contract/profile';
import { SchoolQuery } from '@kayoeru/contract/search';
import type { z } from 'zod';

/** A search, with the settings that it was made under. */
export const LastSearch = Profile.pick({ childSex: true, scoreScale: true }).extend({ query: SchoolQuery });
export type LastSearch = z.infer<typeof LastSearch>;

/** Takes up the last search. A setting that has changed since then wins over the filter that it presets. */
export function resumeSearch(
  last: LastSearch | null,
  { childSex, scoreScale }: Omit<LastSearch, 'query'>,
): SchoolQuery {
  const query = { ...last?.query };
  if (last?.childSex !== childSex) query.genders = childSex ? [childSex, 'coed'] : undefined;
  // Scores are never converted, so a range on the old scale would mean something else on the new.
  if (last?.scoreScale !== scoreScale && query.scale !== scoreScale) {
    return { ...query, scale: scoreScale, minScore: undefined, maxScore: undefined };
  }
  return query;
}
