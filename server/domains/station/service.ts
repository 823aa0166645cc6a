import type { Station } from '@kayoeru/contract/station';
import type { Context } from '../../core/context';
import { type LiveView, liveView } from '../../core/live-view';
import { nameSearch } from '../../core/search-key';
import { lineStops, lines, stations } from './model';
import { readStations } from './repository';

export interface StationDirectory {
  byId: ReadonlyMap<string, Station>;
  /** Of equally good matches, the station with more lines comes first. */
  search: (query: string) => Station[];
}

export function openStationDirectory(context: Context): Promise<LiveView<StationDirectory>> {
  return liveView(context, [stations, lines, lineStops], async () => {
    const all = (await readStations(context.db)).sort((a, b) => b.lines.length - a.lines.length);
    return {
      byId: new Map(all.map((station) => [station.id, station])),
      search: nameSearch(all, ({ name, kana, romaji }) => [name, `${name}駅`, kana, romaji]),
    };
  });
}
