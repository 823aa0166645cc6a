import type { ExamDateChoice } from '@kayoeru/contract/search';
import { memoize } from 'es-toolkit';
import { nameSearch } from '../../core/search-key';
import { currentSeason } from './exam-dates';
import { type Applicant, type Prospect, prospectOf } from './prospect';
import { type School, type SchoolRows, assembleSchool } from './school';

/** Every school, ready to be searched. */
export interface Catalogue {
  examDates: ExamDateChoice[];
  /** By school id. Worked out once for each of the few kinds of applicant. */
  prospectsFor: (applicant: Applicant) => ReadonlyMap<string, Prospect>;
  named: (text: string) => School[];
}

export function buildCatalogue(rows: readonly SchoolRows[]): Catalogue {
  const schools = rows.map(assembleSchool);
  const season = currentSeason(schools.flatMap(({ examSessions }) => examSessions.map(({ date }) => date)));
  return {
    examDates: season.choices,
    prospectsFor: memoize(
      (applicant: Applicant) =>
        new Map(schools.map((school) => [school.id, prospectOf(school, applicant, season.year)])),
      { getCacheKey: ({ scale, sex, returnee }) => `${scale} ${sex} ${returnee}` },
    ),
    named: nameSearch(schools, ({ name, kana, shortName }) => [name, kana, shortName]),
  };
}
