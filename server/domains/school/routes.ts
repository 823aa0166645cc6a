import { constants as zlib } from 'node:zlib';
import { RecordId } from '@kayoeru/contract/input';
import { SchoolDetail } from '@kayoeru/contract/school';
import { SchoolDetailQuery, SchoolQuery, SearchResults } from '@kayoeru/contract/search';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Api } from '../../core/http';
import { Refusal, notFound } from '../../core/refusal';
import { encodeFindings } from '../search/encode';
import { limitsCommute } from '../search/filters';
import type { SchoolService } from './service';

// Rows are so alike that the lightest settings shrink them eightfold, in less time than setting up a stream takes.
const LIGHT_COMPRESSION = {
  zlibOptions: { level: 1 },
  brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 0 } },
  syncThreshold: 256 * 1024,
};

export function schoolRoutes(api: Api, schools: SchoolService): void {
  api.get(
    '/schools',
    {
      compress: LIGHT_COMPRESSION,
      schema: {
        summary: 'Every school that meets the filters. Lists are comma-separated',
        querystring: SchoolQuery,
        response: { 200: SearchResults },
      },
    },
    async ({ user, query }, reply) => {
      if (limitsCommute(query) && !user.homeStationId) {
        throw new Refusal(400, 'no_home_station', {
          en: 'Choose a home station before filtering by commute.',
          ja: '通学の条件で絞り込むには、最寄り駅を設定してください。',
        });
      }
      return sendEncoded(reply, encodeFindings(await schools.search(user, query)));
    },
  );

  api.get(
    '/schools/:id',
    {
      schema: {
        summary: 'One school, with its route, sittings and six years of figures',
        params: z.object({ id: RecordId }),
        querystring: SchoolDetailQuery,
        response: { 200: SchoolDetail },
      },
    },
    async ({ user, params, query }) => {
      const school = await schools.detail(user, params.id, query.maxTransfers);
      if (!school) throw notFound({ en: 'school', ja: '学校' });
      return school;
    },
  );
}

function sendEncoded(reply: FastifyReply, json: Buffer): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
