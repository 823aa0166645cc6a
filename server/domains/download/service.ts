import { join } from 'node:path';
import { partition, uniqBy } from 'es-toolkit';
import { type FolderFile, fillFolder, toCsv } from './folder';
import { fetchRail } from './rail';
import { fetchSchools } from './schools';

export interface Publishers {
  stationsUrl: string;
  schoolsUrl: string;
}

const SITES_FORM = 'schools-to-fill-in.csv';
// Its name is no table's, so importing the folder passes over it while its rows are incomplete.
const UNLISTED_FORM = 'not-published.csv';

/** Builds a data folder from the publishers' files, and says what it holds and what is left for the operator. */
export async function downloadData(folder: string, publishers: Publishers): Promise<string[]> {
  const [{ stations, lines }, labelled] = await Promise.all([
    fetchRail(publishers.stationsUrl),
    fetchSchools(publishers.schoolsUrl),
  ]);
  const [schools, unlisted] = partition(labelled, ({ name }) => name !== undefined);
  const blanks = schools.map(({ id, name }) => ({ id, school: name, official_url: '', class_start: '' }));

  const files: FolderFile[] = [
    { name: 'stations.csv', content: toCsv(stations) },
    { name: 'lines.csv', content: toCsv(lines) },
    { name: 'schools.csv', content: toCsv(schools) },
    { name: SITES_FORM, content: toCsv(blanks), isForm: true },
    { name: 'CREDITS.md', content: credits(publishers) },
  ];
  const lineCount = uniqBy(lines, (stop) => stop.line_id).length;
  const summary = [
    `${folder} holds ${stations.length} stations, ${lineCount} lines and ${schools.length} schools. CREDITS.md gives their terms.`,
    `The publishers give no site addresses or start times. Add those that you know to ${join(folder, SITES_FORM)}.`,
  ];
  if (unlisted.length > 0) {
    files.push({ name: UNLISTED_FORM, content: toCsv(unlisted), isForm: true });
    summary.push(
      `${unlisted.length} more are not in the publisher's 2023 edition. Complete ${join(folder, UNLISTED_FORM)} and import it with --as schools.`,
    );
  }
  await fillFolder(folder, files);
  return [...summary, `To load the folder, run: kayoeru import ${folder}`];
}

function credits({ stationsUrl, schoolsUrl }: Publishers): string {
  return `# Credits

## stations.csv and lines.csv

From station_database by Seo-4d696b75 (https://github.com/Seo-4d696b75/station_database), under
CC BY-SA 4.0 (https://creativecommons.org/licenses/by-sa/4.0/). These files are under the same terms.

Changes: cut down to six prefectures, and to stations and lines in daily use other than the Shinkansen.

Read from ${stationsUrl}

## schools.csv

「国土数値情報（学校データ）」（国土交通省）を加工して作成

From the school data of the National Land Numerical Information (2023), by the Ministry of Land,
Infrastructure, Transport and Tourism, under CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/).

Changes: cut down to schools that hold an entrance exam. The short names and genders are Kayoeru's own, and
are model-labelled.

Read from ${schoolsUrl}
`;
}
