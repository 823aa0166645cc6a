import { MOST_TRANSFERS } from '@kayoeru/contract/commute';
import { BaseMap, Reach } from '@kayoeru/contract/map';
import { SchoolDetailQuery } from '@kayoeru/contract/search';
import type { Context } from '../../core/context';
import type { Api } from '../../core/http';
import { liveView } from '../../core/live-view';
import type { CommuteService } from '../commute/service';
import { lineStops, lines, stations } from '../station/model';
import { readBaseMap } from './base-map';
import { mapLayers } from './model';

export async function mapRoutes(api: Api, context: Context, commutes: CommuteService): Promise<void> {
  const view = await liveView(context, [mapLayers, stations, lines, lineStops], () => readBaseMap(context.db));

  api.get(
    '/map',
    { schema: { summary: 'Land, tracks and stations to draw', response: { 200: BaseMap } } },
    // Checking its tens of thousands of points against the schema would hold up other requests.
    async (_, reply) =>
      reply
        .type('application/json')
        .serializer(JSON.stringify)
        .send(await view()),
  );

  api.get(
    '/map/reach',
    {
      schema: {
        summary: 'The commute from home to every station in reach',
        querystring: SchoolDetailQuery,
        response: { 200: Reach },
      },
    },
    async ({ user: { homeStationId: stationId, schoolStartTime: usualStart }, query }) => ({
      stations: stationId
        ? await commutes.reachFrom({ stationId, usualStart }, query.maxTransfers ?? MOST_TRANSFERS)
        : [],
    }),
  );
}
