import { accessRoutes } from '../../commute/model';
import { lineStops, lines, stations } from '../../station/model';
import { identify } from '../directory';
import { merge } from '../merge';
import { indexStations } from '../names';
import { column, defineTable } from '../table';
import type { Kind } from '../values/kind';
import { wholeNumber } from '../values/numbers';
import { colour, phrase, recordId } from '../values/text';
import { oneOf, prefecture } from '../values/words';
import { PLACE_COLUMNS, PREFECTURE_HEADINGS, SCHOOL_COLUMNS } from './common';

const station: Kind<string> = {
  expected: "a station's id or name",
  read: (text, { directory }) => phrase.read(text) && identify(directory, 'stations', text),
};

export const stationsTable = defineTable({
  titles: '駅',
  columns: {
    id: column(recordId, 'id station_id 駅コード 駅CD 駅ID コード'),
    name: column(phrase, 'name 駅名 名称 駅'),
    kana: column(phrase, 'kana かな ふりがな よみがな よみ 読み 駅名かな'),
    romaji: column(phrase, 'romaji ローマ字 英語名'),
    prefecture: column(prefecture, PREFECTURE_HEADINGS),
    ...PLACE_COLUMNS,
  },
  needs: [['id']],
  async plan(entries, plan) {
    plan.directory.stations = indexStations(await merge(plan, stations, entries, { key: ['id'] }));
  },
});

export const linesTable = defineTable({
  titles: '路線',
  columns: {
    lineId: column(recordId, 'line_id 路線コード 路線CD 路線ID'),
    name: column(phrase, 'line 路線名 路線'),
    color: column(colour, 'color colour 色 路線色 路線カラー ラインカラー'),
    position: column(wholeNumber(1_000_000), 'position 順番 順序 駅順 並び順'),
    stationId: column(station, 'station_id 駅コード 駅CD 駅ID station 駅名 駅'),
  },
  needs: [['lineId']],
  async plan(entries, plan) {
    const named = entries.map((entry) => ({ ...entry, id: entry.lineId }));
    await merge(plan, lines, named, { key: ['id'] });

    const stops = entries.filter((entry) => 'stationId' in entry).map((stop) => ({ position: undefined, ...stop }));
    const calls = new Set(stops.map(({ lineId, stationId }) => `${lineId}\n${stationId}`));
    await merge(plan, lineStops, stops, {
      key: ['lineId', 'position'],
      // A station that is renumbered leaves its old place.
      isObsolete: ({ lineId, stationId }) => calls.has(`${lineId}\n${stationId}`),
    });
  },
});

const mode = oneOf({ walk: '徒歩 歩き', bus: 'バス スクールバス 路線バス' });
const minutes = wholeNumber(120, '分', 'min');

/** Minutes, which may carry their mode: 徒歩約8分. */
const way: Kind<{ minutes: number; mode: ReturnType<typeof mode.read> }> = {
  expected: minutes.expected,
  read: (text, surroundings) => {
    const [start = '', named = ''] = /^(徒歩|(?:スクール|路線)?バス)?で?\s?約?/.exec(text) ?? [];
    const taken = minutes.read(text.slice(start.length), surroundings);
    return taken === undefined ? undefined : { minutes: taken, mode: mode.read(named) };
  },
};

export const accessTable = defineTable({
  titles: 'アクセス 交通 最寄り駅 最寄駅',
  columns: {
    ...SCHOOL_COLUMNS,
    stationId: column(station, 'station station_id 駅コード 駅ID 最寄り駅 最寄駅 駅名 駅'),
    mode: column(mode, 'mode 手段 交通手段 移動手段 方法'),
    minutes: column(way, 'minutes 所要時間 所要分 分数 分 時間'),
  },
  needs: [['schoolId'], ['stationId'], ['minutes']],
  async plan(entries, plan) {
    const routes = entries.map(({ minutes: taken, ...entry }) => {
      const route = { ...entry, minutes: taken?.minutes };
      if (taken?.mode) route.mode ??= taken.mode;
      return route;
    });
    await merge(plan, accessRoutes, routes, { key: ['schoolId', 'stationId', 'mode'] });
  },
});
