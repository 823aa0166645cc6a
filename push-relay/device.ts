import { type Feed, LONGEST_WAIT_SECONDS } from '@kayoeru/contract/notification';
import type { PushHandler } from '@kayoeru/contract/push';
import type { DeviceGateway, DeviceHost } from '@kayoeru/contract/push-device';
import { repeat } from './repeat';

// Keeps a server that answers without waiting from being asked in a tight loop.
const PAUSE_MS = 100;

/** Receives by keeping a request waiting on the notification feed. */
export default function createRelayGateway(host: DeviceHost): DeviceGateway {
  async function readFeed(handler: PushHandler, wait: number, signal?: AbortSignal): Promise<void> {
    const cursor = host.readCursor();
    // A first request does not wait, so that the device has a cursor before it can be closed.
    const params = cursor === null ? {} : { cursor, wait };
    const feed = await host.call<Feed>({ url: '/notifications/feed', params, signal });
    if (feed.cursor === cursor) return;
    if (cursor !== null || feed.notifications.length > 0) host.refresh();

    const ids: string[] = [];
    for (const notification of feed.notifications) {
      if (await handler(notification)) ids.push(notification.id);
    }
    if (ids.length > 0) await host.call({ url: '/notifications/shown', method: 'PUT', data: { ids } });
    // Saved last, so that whatever fails before it is tried again.
    host.saveCursor(feed.cursor);
  }

  return {
    // The server knows a device by its sign-in.
    register: () => Promise.resolve(),
    onReceive: (handler) => repeat((signal) => readFeed(handler, LONGEST_WAIT_SECONDS, signal), PAUSE_MS),
    collect: (handler) => readFeed(handler, 0),
  };
}
