import type { SchoolSummary } from '@kayoeru/contract/school';
import type { Context } from '../../core/context';
import type { CommuteService } from '../commute/service';
import type { User } from '../profile/model';
import { schools } from './model';

export interface SchoolService {
  /** Looks schools up as this user sees them outside search. */
  summariesFor(user: User): Promise<(schoolId: string) => SchoolSummary | undefined>;
}

export async function openSchoolService({ db }: Context, _commutes: CommuteService): Promise<SchoolService> {
  return {
    summariesFor: async () => {
      const rows = await db.select().from(schools); // UNBUILT
      const summaries = rows.map((row) => ({
        ...row,
        score: null,
        scoreSource: null,
        firstExamDate: null,
        commute: null,
      }));
      return (schoolId) => summaries.find(({ id }) => id === schoolId);
    },
  };
}
