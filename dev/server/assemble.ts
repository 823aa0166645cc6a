import { assembleServer } from '@kayoeru/server/assemble';
import { type Clock, systemClock } from '@kayoeru/server/core/clock';
import type { Context } from '@kayoeru/server/core/context';
import { createGoogleVerifier } from '@kayoeru/server/core/google';
import type { Api } from '@kayoeru/server/core/http';
import type { Jobs } from '@kayoeru/server/core/jobs';
import { createLog } from '@kayoeru/server/core/log';
import { createSmtpMailer } from '@kayoeru/server/core/mailer';
import { openPushGateway } from '@kayoeru/server/core/push-gateway';
import { ListenSettings, PushSettings, ServerSettings, readSettings } from '@kayoeru/server/core/settings';
import { startJobs } from '@kayoeru/server/jobs';
import getPort from 'get-port';
import { z } from 'zod';
import { DEV_PAGE, serveDevPage } from '../page/routes';
import { createSiteCrawler } from '../sites/crawler';
import { openEmbeddedDatabase } from '../stand-ins/embedded-database';
import { openGoogleStandIn } from '../stand-ins/google';
import { serveLocalPush } from '../stand-ins/local-push-server';
import { openMailbox } from '../stand-ins/mailbox';
import { databaseFolderOf, inspectData, loadData } from './data';
import { openSampleSites } from './sample-sites';

const LOOPBACK = '127.0.0.1';

const DevSettings = PushSettings.extend({
  PORT: ListenSettings.shape.PORT,
  DEV_DATABASE: z.enum(['disk', 'memory']).default('disk'),
});

/** From where the server can be reached. */
export interface Reach {
  listenOn: string;
  /** The host in the address that devices use. */
  publicHost: string;
}

interface DevOptions extends Reach {
  dataFolder?: string;
  environment?: Record<string, string | undefined>;
  clock?: Clock;
}

export interface DevServer {
  publicUrl: string;
  pageUrl: string;
  databaseFolder: string | undefined;
  app: Api;
  context: Context;
  jobs: Jobs;
  stop: () => Promise<void>;
}

/** The real server and its jobs, on an embedded database, with a stand-in for everything beyond this machine. */
export async function startDevServer(options: DevOptions): Promise<DevServer> {
  const { listenOn: host, publicHost, dataFolder, environment = process.env, clock = systemClock } = options;
  const { PORT, DEV_DATABASE, PUSH_GATEWAY } = readSettings(DevSettings, environment);
  const port = await claimPort(host, PORT);
  const publicUrl = `http://${publicHost}:${port}`;

  const source = await inspectData(dataFolder);
  const databaseFolder = DEV_DATABASE === 'disk' ? databaseFolderOf(source) : undefined;
  const database = await openEmbeddedDatabase(databaseFolder);
  const sites = await openSampleSites(database, clock);
  await loadData(database.db, source, { now: clock.now(), siteOf: sites.urlOf });

  const mailbox = await openMailbox();
  // A phone could not reach it, so there the app shows no Google button.
  const google = host === LOOPBACK ? await openGoogleStandIn() : undefined;
  const { app, context } = await assembleServer({
    database,
    clock,
    mailer: createSmtpMailer(mailbox.url, 'Kayoeru <hello@kayoeru.test>'),
    googleVerifier: google?.verifier ?? createGoogleVerifier([]),
    pushGateway: await openPushGateway(PUSH_GATEWAY, database),
    settings: readSettings(ServerSettings, {
      PUBLIC_URL: publicUrl,
      REQUESTS_PER_MINUTE: environment.REQUESTS_PER_MINUTE,
      // Real schools have real sites, which no development server may read.
      CRAWL: source.hasSampleSchools ? environment.CRAWL : 'off',
      CRAWL_ALLOW_HOSTS: sites.allowHosts.join(),
    }),
    log: createLog('warn'),
  });
  const jobs = await startJobs(context, createSiteCrawler(context));
  serveLocalPush(app);
  await serveDevPage(app, { context, jobs, mailbox, sites });
  await app.listen({ host, port });

  async function stop(): Promise<void> {
    await Promise.all([app.close(), jobs.stop()]);
    await Promise.all([sites.close(), mailbox.close(), google?.close(), database.close()]);
  }
  return { publicUrl, pageUrl: `http://${LOOPBACK}:${port}${DEV_PAGE}`, databaseFolder, app, context, jobs, stop };
}

/** Finds out before the data is loaded whether the port is free. 0 asks for any. */
async function claimPort(host: string, wanted: number): Promise<number> {
  const port = await getPort({ host, port: wanted });
  if (wanted !== 0 && port !== wanted) throw new Error(`Port ${wanted} is in use. Set PORT to another.`);
  return port;
}
