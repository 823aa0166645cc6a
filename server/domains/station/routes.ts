import { StationList, StationQuery } from '@kayoeru/contract/station';
import type { Api } from '../../core/http';
import type { LiveView } from '../../core/live-view';
import type { StationDirectory } from './service';

export function stationRoutes(api: Api, directory: LiveView<StationDirectory>): void {
  api.get(
    '/stations',
    {
      schema: {
        summary: 'Find stations by kanji, kana or romaji',
        querystring: StationQuery,
        response: { 200: StationList },
      },
    },
    async ({ query }) => ({ stations: (await directory()).search(query.q ?? '') }),
  );
}
