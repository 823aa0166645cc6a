import { randomUUID } from 'node:crypto';
import createRelay from '@kayoeru/push-relay/server';
import { assembleServer } from '@kayoeru/server/assemble';
import type { ServerParts } from '@kayoeru/server/core/context';
import { onlyRow } from '@kayoeru/server/core/database';
import { createGoogleVerifier } from '@kayoeru/server/core/google';
import { createLog } from '@kayoeru/server/core/log';
import { createSmtpMailer } from '@kayoeru/server/core/mailer';
import { ServerSettings, readSettings } from '@kayoeru/server/core/settings';
import { startSession } from '@kayoeru/server/domains/auth/session';
import { profiles } from '@kayoeru/server/domains/profile/model';
import { startJobs } from '@kayoeru/server/jobs';
import getPort from 'get-port';
import { createSiteCrawler } from '../sites/crawler';
import { openEmbeddedDatabase } from '../stand-ins/embedded-database';
import { openMailbox } from '../stand-ins/mailbox';
import { apiClient } from './api-client';
import { createTestClock } from './clock';

export interface TestServerOptions extends Partial<Omit<ServerParts, 'settings' | 'clock'>> {
  environment?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;

/** The real server on loopback, with an empty in-memory database, a mailbox and a clock that can be set. */
export async function startTestServer({ environment, ...parts }: TestServerOptions = {}) {
  const database = parts.database ?? (await openEmbeddedDatabase());
  const mailbox = await openMailbox();
  const clock = createTestClock();
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;

  const { app, context } = await assembleServer({
    database,
    clock,
    mailer: createSmtpMailer(mailbox.url, 'Kayoeru <hello@kayoeru.test>'),
    googleVerifier: createGoogleVerifier([]),
    pushGateway: createRelay(database),
    settings: readSettings(ServerSettings, {
      PUBLIC_URL: url,
      CRAWL: 'off',
      REQUESTS_PER_MINUTE: '1000000',
      ...environment,
    }),
    log: createLog('error'),
    ...parts,
  });
  await app.listen({ host: '127.0.0.1', port });
  let jobs: ReturnType<typeof startJobs> | undefined;

  return {
    url,
    app,
    context,
    db: context.db,
    clock,
    mailbox,
    stranger: apiClient(url),
    /** A new user who is signed in, with a client for the API. */
    signIn: async (profile: Partial<typeof profiles.$inferInsert> = {}) => {
      const values = { email: `${randomUUID()}@kayoeru.test`, language: 'en' as const, ...profile };
      const { id, email } = onlyRow(await context.db.insert(profiles).values(values).returning());
      const token = await startSession(context, id);
      return { id, email, token, ...apiClient(url, token) };
    },
    /** Runs all that is due on the clock. From the first call on, the jobs also run by themselves. */
    async runJobs() {
      await (await (jobs ??= startJobs(context, createSiteCrawler(context)))).runDue();
    },
    async close() {
      await (await jobs)?.stop();
      await app.close();
      await mailbox.close();
      await database.close();
    },
  };
}
