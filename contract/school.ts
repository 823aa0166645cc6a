import { z } from 'zod';
import { Commute, CommuteSummary, StationAccess } from './commute';
import { ExamSession, ScoreScale, type Sex } from './exam';
import { Place, Prefecture } from './geography';
import { PassRateSum, PlacementRecord, ScoreRecord } from './history';
import { RecordId } from './input';
import { ClockTime, Day } from './time';

export const SCHOOL_TYPES = ['private', 'national', 'public'] as const;
export const SchoolType = z.enum(SCHOOL_TYPES);
export type SchoolType = z.infer<typeof SchoolType>;

export const GENDERS = ['boys', 'girls', 'coed'] as const;
export const Gender = z.enum(GENDERS);
export type Gender = z.infer<typeof Gender>;

/** Picks the sittings or figures that hold for a child. A single-sex school has one set, whoever looks at it. */
export function appliesToChild(childSex: Sex | null, gender: Gender | null): (figure: { sex: Sex | null }) => boolean {
  const takesAll = childSex === null || gender === 'boys' || gender === 'girls';
  return ({ sex }) => takesAll || sex === null || sex === childSex;
}

/** Enough of a school to name it beside an event, a news item or an interview. */
export const SchoolName = z.object({
  id: z.string(),
  name: z.string(),
  shortName: z.string().nullable(),
  /** The school is made up, and the app says so. */
  fictional: z.boolean(),
});
export type SchoolName = z.infer<typeof SchoolName>;

/** Where a score comes from: a sitting, or a year of the history when no sitting has one. */
export const ScoreSource = z.discriminatedUnion('kind', [
  ExamSession.pick({ date: true, slot: true, label: true, sex: true, returnee: true }).extend({
    kind: z.literal('sitting'),
  }),
  ScoreRecord.pick({ year: true, sex: true }).extend({ kind: z.literal('history') }),
]);
export type ScoreSource = z.infer<typeof ScoreSource>;

export const Rating = z.object({ score: z.number(), source: ScoreSource });
export type Rating = z.infer<typeof Rating>;

/** A school as one user sees it in a list: on their scale, from their station. */
export const SchoolSummary = SchoolName.extend({
  ...Place.shape,
  prefecture: Prefecture,
  type: SchoolType,
  gender: Gender.nullable(),
  score: z.number().nullable(),
  scoreSource: ScoreSource.nullable(),
  firstExamDate: Day.nullable(),
  commute: CommuteSummary.nullable(),
});
export type SchoolSummary = z.infer<typeof SchoolSummary>;

export const SchoolDetail = SchoolSummary.extend({
  kana: z.string().nullable(),
  address: z.string().nullable(),
  officialUrl: z.string().nullable(),
  note: z.string().nullable(),
  /** Null where it is not known, and the profile's usual start time stands in. */
  classStart: ClockTime.nullable(),
  hasReturneeExam: z.boolean().nullable(),
  topUniPassRate: z.number().nullable(),
  /** Null where the rate is the operator's own value. */
  passRateSum: PassRateSum.nullable(),
  /** The school's score on each scale that rates it. */
  ratings: z.partialRecord(ScoreScale, Rating),
  stationIds: z.array(z.string()),
  stations: z.array(StationAccess),
  commute: Commute.nullable(),
  fewerTransfersCommute: Commute.nullable(),
  examSessions: z.array(ExamSession),
  scoreHistory: z.array(ScoreRecord),
  placementHistory: z.array(PlacementRecord),
});
export type SchoolDetail = z.infer<typeof SchoolDetail>;

/** Events, news and interviews are listed for one school or, without `schoolId`, for the user's favourites. */
export const SchoolScope = z.object({ schoolId: RecordId.optional() });
export type SchoolScope = z.infer<typeof SchoolScope>;
