import pg from 'pg';
import type { ChannelListener } from './database';

const RECONNECT_MS = 1000;

interface Subscriber {
  listen: (channel: string, listener: ChannelListener) => Promise<void>;
  close: () => Promise<void>;
}

/** One connection for all LISTEN channels, which comes back by itself when the database does. */
export function createSubscriber(connection: pg.ClientConfig, onError: (error: Error) => void): Subscriber {
  const subscriptions: { channel: string; listener: ChannelListener }[] = [];
  let connected: Promise<pg.Client> | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(connection);
    client.on('error', onError);
    client.on('end', retrySoon);
    client.on('notification', ({ channel, payload }) => {
      for (const subscription of subscriptions) {
        if (subscription.channel === channel) subscription.listener(payload ?? '');
      }
    });
    await client.connect();
    return client;
  }

  async function join(channel: string): Promise<void> {
    const client = await (connected ??= connect());
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  async function rejoin(): Promise<void> {
    connected = undefined;
    for (const { channel, listener } of subscriptions) {
      await join(channel);
      listener(null);
    }
  }

  function retrySoon(): void {
    clearTimeout(retry);
    if (!closed) retry = setTimeout(() => void rejoin().catch(retrySoon), RECONNECT_MS);
  }

  return {
    listen: (channel, listener) => {
      subscriptions.push({ channel, listener });
      return join(channel);
    },
    close: async () => {
      closed = true;
      clearTimeout(retry);
      await connected?.then((client) => client.end(), onError);
    },
  };
}
