import { once } from 'node:events';
import { Command } from 'commander';
import { assembleServer } from '../assemble';
import { systemClock } from '../core/clock';
import { createGoogleVerifier } from '../core/google';
import { createLog } from '../core/log';
import { createSmtpMailer } from '../core/mailer';
import { openPostgres } from '../core/postgres';
import { openPushGateway } from '../core/push-gateway';
import { ServeSettings, readSettings } from '../core/settings';
import { startJobs } from '../jobs';

// Whatever has not finished by then is in the database, and the next server takes it up.
const SHUTDOWN_MS = 20_000;

export const serveCommand = new Command('serve').description('Run the API, the jobs and the web app.').action(serve);

async function serve(): Promise<void> {
  const settings = readSettings(ServeSettings);
  const log = createLog(settings.LOG_LEVEL);
  const database = await openPostgres(settings.DATABASE_URL, log);
  const { app, context } = await assembleServer({
    database,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    googleVerifier: createGoogleVerifier(settings.GOOGLE_CLIENT_IDS),
    pushGateway: await openPushGateway(settings.PUSH_GATEWAY, database),
    settings,
    log,
  });
  const jobs = await startJobs(context);
  const toldToStop = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await app.listen({ host: settings.HOST, port: settings.PORT });

  await toldToStop;
  log.info('Stopping');
  setTimeout(() => serveCommand.error('Stopped with work still running.'), SHUTDOWN_MS);
  await Promise.all([app.close(), jobs.stop()]);
  await database.close();
  // A gateway or a pooled mail connection may hold the process open.
  process.exit();
}
