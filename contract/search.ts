import { z } from 'zod';
import { COMMUTE_LIMIT, MOST_TRANSFERS } from './commute';
import { ExamSubject, ScoreScale } from './exam';
import { Prefecture } from './geography';
import { saying } from './input';
import { Gender, SchoolSummary, SchoolType } from './school';
import { ClockTime, Day } from './time';

const SEARCH_SORTS = ['score', 'commute'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

/** `earlier` is every day of the season before January, and `later` every day after 5 February. */
const EXAM_PERIODS = ['earlier', 'later'] as const;
type ExamPeriod = (typeof EXAM_PERIODS)[number];

/** A day, or one of `EXAM_PERIODS`. */
export type ExamDateChoice = string;

export function isExamPeriod(choice: ExamDateChoice): choice is ExamPeriod {
  return EXAM_PERIODS.some((period) => period === choice);
}

const ExamDateChoice = z.string().refine(
  (choice) => isExamPeriod(choice) || Day.safeParse(choice).success,
  saying({
    en: 'Give YYYY-MM-DD, "earlier" or "later".',
    ja: 'YYYY-MM-DD、earlier、later のいずれかで指定してください。',
  }),
);

const DepartureTime = z
  .string()
  .refine(
    (time) => ClockTime.safeParse(time).success,
    saying({ en: 'Give a time as HH:mm, such as 07:20.', ja: '07:20 のように、HH:mm の形で指定してください。' }),
  );

/** A field that takes its value as it is or as a query string spells it. Left blank, it is not set. */
function parameter<Schema extends z.ZodType>(
  schema: Schema,
  read: (text: string) => unknown = (text) => text,
): z.ZodOptional<z.ZodType<z.output<Schema> | undefined>> {
  const readText = (text: string): unknown => (text === '' ? undefined : read(text));
  return z
    .preprocess((given) => (typeof given === 'string' ? readText(given.trim()) : given), schema.optional())
    .optional();
}

const asList = (text: string): string[] => text.split(/\s*,\s*/).filter(Boolean);
const Flag = z.stringbool({ falsy: ['false', '0', 'no', 'any'] });
const asFlag = (text: string): unknown => Flag.safeParse(text).data ?? text;

const MOST_CHOICES = 100;
const Percent = z.number().min(0).max(100);
const maxTransfers = parameter(z.int().min(0).max(MOST_TRANSFERS), Number);

/** Bounds are inclusive. A list means "any of", and the filters combine with "and". */
export const SchoolQuery = z
  .object({
    q: z.string().max(100).optional(),
    /** Left out, it is the profile's. */
    scale: parameter(ScoreScale),
    minScore: parameter(Percent, Number),
    maxScore: parameter(Percent, Number),
    maxMinutes: parameter(z.int().min(COMMUTE_LIMIT.min).max(COMMUTE_LIMIT.max), Number),
    maxTransfers,
    departAfter: parameter(DepartureTime, (time) => time.padStart('HH:mm'.length, '0')),
    examDates: parameter(z.array(ExamDateChoice).max(MOST_CHOICES), asList),
    subjects: parameter(z.array(ExamSubject).max(MOST_CHOICES), asList),
    minPassRate: parameter(Percent, Number),
    returnee: parameter(z.boolean(), asFlag),
    prefectures: parameter(z.array(Prefecture).max(MOST_CHOICES), asList),
    types: parameter(z.array(SchoolType).max(MOST_CHOICES), asList),
    genders: parameter(z.array(Gender).max(MOST_CHOICES), asList),
    /** Also lists the schools that a filter drops only because their value is not known. */
    includeUnknown: parameter(z.boolean(), asFlag),
    sort: parameter(z.enum(SEARCH_SORTS)),
  })
  .refine(({ minScore = 0, maxScore = Infinity }) => minScore <= maxScore, {
    path: ['minScore'],
    ...saying({ en: 'The minimum score is above the maximum.', ja: '偏差値の下限が上限を超えています。' }),
  });
export type SchoolQuery = z.infer<typeof SchoolQuery>;

/** Each filter as a person thinks of it, with the fields that set it. */
const FILTER_FIELDS = {
  name: ['q'],
  minutes: ['maxMinutes'],
  score: ['minScore', 'maxScore'],
  transfers: ['maxTransfers'],
  departure: ['departAfter'],
  examDates: ['examDates'],
  subjects: ['subjects'],
  genders: ['genders'],
  types: ['types'],
  prefectures: ['prefectures'],
  passRate: ['minPassRate'],
  returnee: ['returnee'],
} satisfies Record<string, (keyof SchoolQuery)[]>;

export type Filter = keyof typeof FILTER_FIELDS;
export const FILTERS = Object.keys(FILTER_FIELDS) as Filter[];
/** Every filter but the name. */
export const CRITERIA = FILTERS.filter((filter) => filter !== 'name');

export function isFilterSet(query: SchoolQuery, filter: Filter): boolean {
  return FILTER_FIELDS[filter].some((field) => {
    const value = query[field];
    return Array.isArray(value) ? value.length > 0 : value === 0 || Boolean(value);
  });
}

export function withoutFilters(query: SchoolQuery, filters: readonly Filter[]): SchoolQuery {
  const rest = { ...query };
  for (const field of filters.flatMap((filter): (keyof SchoolQuery)[] => FILTER_FIELDS[filter]))
    rest[field] = undefined;
  return rest;
}

export const SearchResults = z.object({
  schools: z.array(SchoolSummary),
  /** The schools that ten more minutes would add. Empty without `maxMinutes`. */
  band: z.array(SchoolSummary),
  /** How many schools are dropped only for a value that is not known. With `includeUnknown` they end `schools`. */
  unknownCount: z.int(),
  /** When nothing matches: the filter whose removal finds the most schools, and how many. */
  relaxation: z.object({ filter: z.enum(FILTERS), count: z.int() }).nullable(),
  /** The scale of every score in the reply. */
  scale: ScoreScale,
  /** What the date filter offers this season, in order. */
  examDates: z.array(z.string()),
});
export type SearchResults = z.infer<typeof SearchResults>;

export const SchoolDetailQuery = z.object({ maxTransfers });
