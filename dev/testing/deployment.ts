import { createLog } from '@kayoeru/server/core/log';
import { openPostgres } from '@kayoeru/server/core/postgres';
import { apiClient } from './api-client';
import { serveKayoeru } from './command';
import { startTestServer } from './server';

/** Real `kayoeru serve` processes on one PostgreSQL database, with the test's own way into it. */
export async function deployOn(databaseUrl: string) {
  // It runs no jobs and takes no requests. It lends its users, its mailbox and its connection.
  const backstage = await startTestServer({ database: await openPostgres(databaseUrl, createLog('silent')) });
  const running: Awaited<ReturnType<typeof serveKayoeru>>[] = [];

  return {
    databaseUrl,
    db: backstage.db,
    mailbox: backstage.mailbox,
    signIn: (profile?: Parameters<typeof backstage.signIn>[0]) => backstage.signIn(profile),
    async serve(environment: Record<string, string> = {}) {
      const server = await serveKayoeru({ DATABASE_URL: databaseUrl, SMTP_URL: backstage.mailbox.url, ...environment });
      running.push(server);
      return { ...server, as: (user?: { token: string }) => apiClient(server.url, user?.token) };
    },
    async close() {
      await Promise.all(running.map((server) => server.stop('SIGKILL')));
      await backstage.close();
    },
  };
}
