import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { CsvRow } from './folder';
import { PREFECTURE_CODES } from './prefectures';
import { csvOf, fetchPublished } from './publisher';

export const STATIONS_URL =
  'https://raw.githubusercontent.com/Seo-4d696b75/station_database/c07b4598b21826cc10190bbcb279582528ef775b/out/main/';

const Station = z.object({
  code: z.string(),
  /** Without the mark that tells it from its namesakes. */
  original_name: z.string(),
  name_kana: z.string(),
  lat: z.coerce.number(),
  lng: z.coerce.number(),
  prefecture: z.string(),
  closed: z.stringbool(),
});
const Line = z.object({ code: z.string(), name: z.string(), color: z.string(), closed: z.stringbool() });
const Stop = z.object({ station_code: z.string(), line_code: z.string(), index: z.coerce.number() });

// Trains call at 偕楽園 only in the plum season, and at 鹿島サッカースタジアム on match days.
const OCCASIONAL_STATIONS = ['1122916', '1132907'];

/** The stations in daily use in the six prefectures, and the lines that a pupil can ride between them. */
export async function fetchRail(base: string): Promise<{ stations: CsvRow[]; lines: CsvRow[] }> {
  const [allStations, allLines, allStops] = await Promise.all([
    fetchPublished(base, 'station.csv', csvOf(Station)),
    fetchPublished(base, 'line.csv', csvOf(Line)),
    fetchPublished(base, 'register.csv', csvOf(Stop)),
  ]);

  const stations = allStations.flatMap(({ code, original_name: name, name_kana: kana, lat, lng, ...station }) => {
    const prefecture = PREFECTURE_CODES.get(station.prefecture.padStart(2, '0'));
    if (!prefecture || station.closed || OCCASIONAL_STATIONS.includes(code)) return [];
    return { id: code, name, kana, prefecture, lat, lng };
  });

  const stationIds = new Set(stations.map(({ id }) => id));
  const ridden = new Map(
    allLines.filter(({ closed, name }) => !closed && !name.includes('新幹線')).map((line) => [line.code, line]),
  );
  const occasional = allStops.filter(({ station_code }) => OCCASIONAL_STATIONS.includes(station_code));
  const lines = allStops.flatMap(({ line_code, station_code, index }) => {
    const line = ridden.get(line_code);
    if (!line || !stationIds.has(station_code)) return [];
    const color = line.color === 'NULL' ? '' : line.color;
    // A gap in the positions would cut the line, but trains run through a station at which they do not call.
    const position = index - occasional.filter((stop) => stop.line_code === line_code && stop.index < index).length;
    return { line_id: line_code, line: line.name, color, position, station_id: station_code };
  });
  return { stations: sortBy(stations, ['id']), lines: sortBy(lines, ['line_id', 'position']) };
}
