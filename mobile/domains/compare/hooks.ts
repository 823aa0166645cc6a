import type { SchoolDetail } from '@kayoeru/contract/school';
import { skipToken } from '@reduxjs/toolkit/query';
import { schoolApi } from '../school/repository';

interface RemoteSchools {
  /** Those that have loaded, in the order asked for. */
  schools: SchoolDetail[];
  isWaiting: boolean;
  /** Why one of them is missing. */
  error: unknown;
  retry: () => void;
}

/** Up to four schools, each by the query of its own page, so that favourites can be compared offline. */
export function useComparedSchools(ids: readonly string[]): RemoteSchools {
  const queries = [
    schoolApi.useSchoolQuery(ids[0] ?? skipToken),
    schoolApi.useSchoolQuery(ids[1] ?? skipToken),
    schoolApi.useSchoolQuery(ids[2] ?? skipToken),
    schoolApi.useSchoolQuery(ids[3] ?? skipToken),
  ].slice(0, ids.length);
  const missing = queries.filter(({ currentData }) => !currentData);
  return {
    schools: queries.flatMap(({ currentData }) => currentData ?? []),
    isWaiting: missing.some(({ error, isFetching }) => isFetching || !error),
    error: missing[0]?.error,
    retry: () => missing.forEach((query) => void query.refetch()),
  };
}
