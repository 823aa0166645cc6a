import { SCORE_SCALES, type ScoreScale } from '@kayoeru/contract/exam';
import { PREFECTURES, type Prefecture } from '@kayoeru/contract/geography';
import type { Gender, SchoolType } from '@kayoeru/contract/school';
import type { schools } from '@kayoeru/server/domains/school/model';
import { pick, range, round } from 'es-toolkit';
import { chanceFor } from './chance';
import { FEATURED_SCHOOLS } from './featured-schools';
import { SAMPLE_STATIONS, type SampleStation } from './rail';
import type { SampleSchool, Story } from './sample-school';
import { schoolNamer } from './school-names';

const HOW_MANY: Record<Prefecture, Record<SchoolType, number> & { topLevel: number }> = {
  tokyo: { private: 66, national: 3, public: 5, topLevel: 72 },
  kanagawa: { private: 28, national: 1, public: 2, topLevel: 70 },
  chiba: { private: 14, national: 1, public: 1, topLevel: 69 },
  saitama: { private: 15, national: 1, public: 2, topLevel: 65 },
  ibaraki: { private: 7, national: 0, public: 3, topLevel: 58 },
  tochigi: { private: 5, national: 0, public: 2, topLevel: 52 },
};
const LOWEST_LEVEL: Record<SchoolType, number> = { private: 30, national: 52, public: 48 };
const GENDER_MIX: Gender[] = ['coed', 'coed', 'coed', 'coed', 'girls', 'girls', 'boys'];
const STORY_MIX: Story[] = ['rising', 'rising', 'steady', 'steady', 'steady', 'falling', 'falling', 'flat', 'patchy'];
const NEW_SCHOOL_EVERY = 50;

interface Plot {
  type: SchoolType;
  station: SampleStation;
  level: number;
}

/** A prefecture's schools, each by a station of its own, with levels spread evenly from easy to hard. */
function plotsIn(prefecture: Prefecture): Plot[] {
  const { topLevel, ...counts } = HOW_MANY[prefecture];
  const stations = chanceFor(prefecture).shuffle(SAMPLE_STATIONS.filter((stop) => stop.prefecture === prefecture));
  return (Object.entries(counts) as [SchoolType, number][]).flatMap(([type, count]) =>
    stations.splice(0, count).map((station, rank) => ({
      type,
      station,
      level: Math.round(topLevel - ((topLevel - LOWEST_LEVEL[type]) * (rank + 0.7)) / count),
    })),
  );
}

/** Each company rates only the schools that its pupils sit for. */
function isRatedOn(scale: ScoreScale, level: number): boolean {
  return level >= { yotsuya: 0, shutoken: 0, nichinoken: 35, sapix: 44 }[scale];
}

function generateSchools(): SampleSchool[] {
  const nameOf = schoolNamer();
  return PREFECTURES.flatMap(plotsIn).map((plot, index) => {
    const id = `sample-${String(index + 1).padStart(3, '0')}`;
    const chance = chanceFor(id);
    const isInCity = plot.station.prefecture !== 'ibaraki' && plot.station.prefecture !== 'tochigi';
    const gender = plot.type === 'private' && isInCity ? chance.pick(GENDER_MIX) : 'coed';
    return {
      id,
      ...plot,
      ...nameOf({ ...plot, gender }, chance),
      gender,
      story: index % NEW_SCHOOL_EVERY === NEW_SCHOOL_EVERY - 15 ? 'new' : chance.pick(STORY_MIX),
      scales: SCORE_SCALES.filter((scale) => isRatedOn(scale, plot.level) && chance.bool(0.96)),
      girlsMargin: gender === 'coed' ? chance.pick(range(3)) : 0,
      hasReturneeExam: plot.type === 'private' && chance.bool(0.4),
    };
  });
}

export const SAMPLE_SCHOOLS: readonly SampleSchool[] = [...FEATURED_SCHOOLS, ...generateSchools()];

const METRES_PER_DEGREE = { lat: 111_000, lng: 90_000 };
const CLASS_STARTS = ['08:00', '08:10', '08:15', '08:20', '08:20', '08:25', '08:30', '08:30', '08:35', '08:40'];
const NOTES: Record<SchoolType, string | null> = {
  private: null,
  national: '出願には、保護者と同居し、通学時間がおおむね60分以内であることが必要です。',
  public: '出願できるのは、学校のある都県に保護者とともに住んでいる方（入学までに転居する方を含む）です。',
};

export function schoolRowOf(school: SampleSchool): typeof schools.$inferInsert {
  const { id, type, station } = school;
  const chance = chanceFor(id, 'grounds');
  const isOutOfTown = station.lat > 35.9 && chance.bool(0.35);
  const metres = isOutOfTown ? chance.integer(1800, 3200) : chance.integer(200, 800);
  const bearing = chance.real(0, 2 * Math.PI);
  return {
    ...pick(school, ['id', 'name', 'kana', 'shortName', 'type', 'gender', 'hasReturneeExam']),
    prefecture: station.prefecture,
    address: station.town,
    lat: round(station.lat + (metres * Math.cos(bearing)) / METRES_PER_DEGREE.lat, 5),
    lng: round(station.lng + (metres * Math.sin(bearing)) / METRES_PER_DEGREE.lng, 5),
    classStart: school.story === 'new' ? null : chance.pick(CLASS_STARTS),
    note: school.story === 'new' ? '開校して間もないため、卒業生はまだいません。' : NOTES[type],
    fictional: true,
  };
}
