import { DONE, Done } from '@kayoeru/contract/refusal';
import { sql } from 'drizzle-orm';
import type { Context, ServerParts } from './core/context';
import { type Api, createHttpServer } from './core/http';
import { limitRequests } from './core/rate-limit';
import { serveWebApp } from './core/web-app';
import { accountRoutes } from './domains/account/routes';
import { serveAppLinks } from './domains/auth/app-links';
import { guardRoutes } from './domains/auth/guard';
import { authRoutes } from './domains/auth/routes';
import { openCommuteService } from './domains/commute/service';
import { contactRoutes } from './domains/contact/routes';
import { eventRoutes } from './domains/event/routes';
import { favoriteRoutes } from './domains/favorite/routes';
import { interviewRoutes } from './domains/interview/routes';
import { mapRoutes } from './domains/map/routes';
import { newsRoutes } from './domains/news/routes';
import { notificationRoutes } from './domains/notification/routes';
import { profileRoutes } from './domains/profile/routes';
import { questionRoutes } from './domains/question/routes';
import { schoolRoutes } from './domains/school/routes';
import { openSchoolService } from './domains/school/service';
import { stationRoutes } from './domains/station/routes';
import { openStationDirectory } from './domains/station/service';

/** Builds the whole HTTP server from its parts. The caller listens, and closes what it opened. */
export async function assembleServer(parts: ServerParts): Promise<{ app: Api; context: Context }> {
  const context: Context = { ...parts, db: parts.database.db };
  const app = await createHttpServer(context);

  const stations = await openStationDirectory(context);
  const commutes = await openCommuteService(context);
  const schools = await openSchoolService(context, commutes);

  await app.register(
    async (api: Api) => {
      keepOutOfCaches(api);
      guardRoutes(api, context);
      await limitRequests(api, context);
      operationRoutes(api, context);
      authRoutes(api, context);
      profileRoutes(api, context, stations);
      accountRoutes(api, context);
      stationRoutes(api, stations);
      schoolRoutes(api, schools);
      await mapRoutes(api, context, commutes);
      favoriteRoutes(api, context, schools);
      eventRoutes(api, context);
      await notificationRoutes(api, context);
      newsRoutes(api, context);
      interviewRoutes(api, context);
      questionRoutes(api, context);
      contactRoutes(api, context);
    },
    { prefix: '/api' },
  );
  serveAppLinks(app, context);
  await serveWebApp(app);
  return { app, context };
}

/** Replies are personal unless a route says otherwise. */
function keepOutOfCaches(api: Api): void {
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}

function operationRoutes(api: Api, { db }: Context): void {
  const config = { access: 'public' } as const;
  api.get(
    '/health',
    {
      config: { ...config, rateLimit: false },
      schema: { summary: 'Whether the server is ready', response: { 200: Done } },
    },
    async () => {
      await db.execute(sql`select 1`);
      return DONE;
    },
  );
  api.get('/openapi.json', { config, schema: { hide: true } }, () => api.swagger());
}
