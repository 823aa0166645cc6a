import type { ServerPushGateway } from '@kayoeru/contract/push';
import type { Clock } from './clock';
import type { Database, Db } from './database';
import type { GoogleVerifier } from './google';
import type { Log } from './log';
import type { Mailer } from './mailer';
import type { ServerSettings } from './settings';

/** Everything by which the server touches the world outside it. */
export interface ServerParts {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  googleVerifier: GoogleVerifier;
  pushGateway: ServerPushGateway;
  settings: ServerSettings;
  log: Log;
}

export interface Context extends ServerParts {
  db: Db;
}
