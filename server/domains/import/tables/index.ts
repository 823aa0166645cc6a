import { maxBy } from 'es-toolkit';
import { spellingKey } from '../../../core/search-key';
import { interviewsTable, sourcesTable, teachersTable } from './content';
import { eventsTable } from './events';
import { examsTable } from './exams';
import { placementsTable } from './placements';
import { accessTable, linesTable, stationsTable } from './rail';
import { schoolsTable } from './schools';
import { scoresTable } from './scores';

/** Each comes after those that its rows refer to. */
export const TABLES = {
  stations: stationsTable,
  lines: linesTable,
  schools: schoolsTable,
  access: accessTable,
  exams: examsTable,
  scores: scoresTable,
  placements: placementsTable,
  events: eventsTable,
  sources: sourcesTable,
  interviews: interviewsTable,
  teachers: teachersTable,
};

export type TableName = keyof typeof TABLES;
export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

const TITLES = TABLE_NAMES.flatMap((name) =>
  [name, ...TABLES[name].titles.split(' ')].map((title) => ({ name, title })),
);

/** The table that is called just this, or this and 一覧. */
export function tableCalled(text: string): TableName | undefined {
  const key = spellingKey(text).replace(/(?:一覧|情報)?表?$/, '');
  return TITLES.find(({ title }) => spellingKey(title) === key)?.name;
}

/** The table that a longer name speaks of. Its last word decides: 学校別偏差値 and schools-scores hold scores. */
export function tableMentionedIn(text: string): TableName | undefined {
  const plain = text.normalize('NFKC').toLowerCase();
  const mentions = TITLES.flatMap(({ name, title }) => {
    const found = new RegExp(`(?<![a-z])${title}(?![a-z])`).exec(plain);
    return found ? { name, end: found.index + title.length, length: title.length } : [];
  });
  const last = Math.max(...mentions.map(({ end }) => end));
  return maxBy(
    mentions.filter(({ end }) => end === last),
    ({ length }) => length,
  )?.name;
}
