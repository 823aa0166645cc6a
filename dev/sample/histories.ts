import type { graduatingClasses, placementHistories, scoreHistories } from '@kayoeru/server/domains/history/model';
import { chanceFor } from './chance';
import { type SampleSchool, type Story, ratedSexes, scoreOf } from './sample-school';

/** How much easier than today a school was in each of six years, oldest first. Null is a year with no figures. */
const COURSES: Record<Story, (number | null)[][]> = {
  rising: [
    [6, 5, 3, 3, 1, 0],
    [4, 4, 3, 1, 1, 0],
    [8, 6, 5, 3, 2, 0],
  ],
  falling: [
    [-4, -3, -3, -2, 0, 0],
    [-3, -4, -2, -1, -1, 0],
  ],
  steady: [
    [0, 1, 0, -1, -1, 0],
    [1, 0, 1, 1, 0, 0],
    [-1, 0, 1, 0, -1, 0],
  ],
  flat: [[0, 0, 0, 0, 0, 0]],
  patchy: [
    [4, 3, null, 2, 1, 0],
    [null, 2, 2, 1, null, 0],
    [2, 1, null, null, 1, 0],
  ],
  new: [[null, null, null, 6, 3, 0]],
};

interface Year {
  year: number;
  easierBy: number;
}

function yearsOf(school: SampleSchool, lastYear: number): Year[] {
  const course = chanceFor(school.id, 'course').pick(COURSES[school.story]);
  return course.flatMap((easierBy, index) =>
    easierBy === null ? [] : [{ year: lastYear - course.length + 1 + index, easierBy }],
  );
}

export function scoreHistoryOf(school: SampleSchool, lastYear: number): (typeof scoreHistories.$inferInsert)[] {
  const chance = chanceFor(school.id, 'scores');
  return yearsOf(school, lastYear).flatMap(({ year, easierBy }) =>
    school.scales.flatMap((scale) => {
      // The companies never quite agree on how far a school has moved.
      const judged = easierBy && easierBy + chance.real(-0.7, 0.7);
      return ratedSexes(school).map((sex) => ({
        schoolId: school.id,
        year,
        scale,
        sex,
        score: scoreOf(school, scale, sex, judged),
      }));
    }),
  );
}

/** Passes for each graduate: `most` at a school of the level `peak`, and fewer the farther from it. */
function bell(most: number, peak: number, width: number): (level: number) => number {
  return (level) => most * Math.exp(-(((level - peak) / width) ** 2));
}

const DESTINATIONS = [
  { university: '東京大学', rate: bell(0.36, 76, 8) },
  { university: '京都大学', rate: bell(0.05, 73, 10) },
  { university: '一橋大学', rate: bell(0.04, 70, 11) },
  { university: '東京科学大学', rate: bell(0.05, 70, 12) },
  { university: '早稲田大学', rate: bell(0.6, 73, 13) },
  { university: '慶應義塾大学', rate: bell(0.48, 73, 12) },
  { university: '上智大学', rate: bell(0.2, 65, 13) },
  { university: '東京理科大学', rate: bell(0.3, 67, 14) },
  { category: 'GMARCH', rate: bell(1.1, 61, 15) },
];

interface PlacementRows {
  classes: (typeof graduatingClasses.$inferInsert)[];
  passes: (typeof placementHistories.$inferInsert)[];
}

export function placementsOf(school: SampleSchool, lastYear: number): PlacementRows {
  const chance = chanceFor(school.id, 'placements');
  const size = school.type === 'private' ? chance.integer(140, school.level >= 60 ? 440 : 280) : 155;
  const years = (school.story === 'new' ? [] : yearsOf(school, lastYear)).map(({ year, easierBy }) => ({
    key: { schoolId: school.id, year },
    graduates: size + chance.integer(-8, 8),
    // Results follow a school's intake only in part.
    level: school.level - easierBy * 0.6 + chance.real(-0.4, 0.4),
  }));
  return {
    classes: years.map(({ key, graduates }) => ({ ...key, graduates })),
    passes: years.flatMap(({ key, graduates, level }) =>
      DESTINATIONS.map(({ rate, ...destination }) => ({
        ...key,
        ...destination,
        count: Math.round(graduates * rate(level) * chance.real(0.9, 1.1)),
      })),
    ),
  };
}
