import type { ScoreScale, Sex } from '@kayoeru/contract/exam';
import type { Gender, SchoolType } from '@kayoeru/contract/school';
import { clamp } from 'es-toolkit';
import type { SampleStation } from './rail';
import type { SchoolNames } from './school-names';

/** How the last six years went. A patchy school has years missing, and a new one has no graduates yet. */
export type Story = 'rising' | 'falling' | 'steady' | 'flat' | 'patchy' | 'new';

/** The few facts from which everything else about a made-up school is drawn. */
export interface SampleSchool extends SchoolNames {
  id: string;
  type: SchoolType;
  gender: Gender;
  station: SampleStation;
  /** Its hardest sitting's score on the 四谷大塚 scale. */
  level: number;
  /** How much higher than a boy a girl must score. */
  girlsMargin: number;
  scales: readonly ScoreScale[];
  story: Story;
  hasReturneeExam: boolean;
}

/** The groups for which a school has figures of their own. Null stands for all its pupils. */
export function ratedSexes(school: SampleSchool): (Sex | null)[] {
  return school.girlsMargin > 0 ? ['boys', 'girls'] : [null];
}

const FROM_YOTSUYA: Record<ScoreScale, (score: number) => number> = {
  yotsuya: (score) => score,
  nichinoken: (score) => score * 0.96 + 1.4,
  shutoken: (score) => Math.min(score + 10, score * 0.55 + 38),
  sapix: (score) => score * 1.15 - 16.2,
};

/** What a company would publish for a sitting or a year that is so much easier than the school's level. */
export function scoreOf(school: SampleSchool, scale: ScoreScale, sex: Sex | null, easierBy: number): number {
  const yotsuya = school.level - easierBy - (sex === 'boys' ? school.girlsMargin : 0);
  return Math.round(FROM_YOTSUYA[scale](clamp(yotsuya, 30, 73)));
}
