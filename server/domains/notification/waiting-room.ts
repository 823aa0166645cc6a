import { EventEmitter } from 'node:events';
import { FEED_CHANNEL } from '@kayoeru/contract/push';
import type { Database } from '../../core/database';

interface Place {
  /** True if there may be news for the user, and false if the time ran out. */
  called: Promise<boolean>;
  leave: () => void;
}

interface WaitingRoom {
  /** Enter before looking for news, so that none slips in between. */
  enter: (userId: string, waitMs: number) => Place;
  close: () => void;
}

/** Where feed requests wait. They all share the server's one listening connection. */
export async function openWaitingRoom(database: Database): Promise<WaitingRoom> {
  const calls = new EventEmitter().setMaxListeners(0);
  let isClosed = false;

  await database.listen(FEED_CHANNEL, (userIds) => {
    for (const userId of userIds?.split(',') ?? calls.eventNames()) calls.emit(userId, true);
  });

  return {
    enter: (userId, waitMs) => {
      let leave = (): void => {};
      const called = new Promise<boolean>((resolve) => {
        const timer = setTimeout(resolve, isClosed ? 0 : waitMs, false);
        calls.on(userId, resolve);
        leave = () => {
          clearTimeout(timer);
          calls.off(userId, resolve);
        };
      });
      return { called, leave };
    },
    close: () => {
      isClosed = true;
      for (const userId of calls.eventNames()) calls.emit(userId, false);
    },
  };
}
