import { setImmediate as endOfTurn } from 'node:timers/promises';
import { FEED_CHANNEL, type GatewayHost, type ServerPushGateway } from '@kayoeru/contract/push';
import { chunk } from 'es-toolkit';

// A notice holds 8,000 bytes.
const USERS_PER_NOTICE = 200;

/**
 * The notification is already stored, so to send it is to wake the user's waiting requests,
 * on whichever server they wait. Sends made together share one statement.
 */
export default function createRelay(host: GatewayHost): ServerPushGateway {
  let batch: { userIds: string[]; sent: Promise<void> } | undefined;

  async function sendBatch(): Promise<void> {
    await endOfTurn();
    const notices = chunk(batch?.userIds ?? [], USERS_PER_NOTICE).map((userIds) => userIds.join(','));
    batch = undefined;
    await host.query('select pg_notify($1, notice) from unnest($2::text[]) notice', [FEED_CHANNEL, notices]);
  }

  return {
    send: (userId) => {
      batch ??= { userIds: [], sent: sendBatch() };
      batch.userIds.push(userId);
      return batch.sent;
    },
  };
}
