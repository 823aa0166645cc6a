import type { Reminder, ReminderList } from '@kayoeru/contract/notification';
import { toInstant } from '@kayoeru/contract/time';
import { isEqual } from 'es-toolkit/predicate';
import type { Scheduler } from './system-alerts-interface';

/**
 * Makes the device's schedule match a list, and gives the reminders that the device answers for.
 * The server delivers the rest itself. `heldKeys` are those that the last call gave.
 */
export async function mirror(
  scheduler: Scheduler,
  { asOf, reminders }: ReminderList,
  heldKeys: readonly string[],
): Promise<Reminder[]> {
  for (const old of await scheduler.list()) {
    // On a slow clock a reminder is still waiting here when the server has stopped listing it.
    const isWithdrawn = toInstant(old.at) > toInstant(asOf) && !reminders.some((reminder) => isEqual(reminder, old));
    if (isWithdrawn) await scheduler.cancel(old.key);
  }

  async function hold(reminder: Reminder): Promise<boolean> {
    // On a fast clock it has been shown while the server still lists it.
    if (toInstant(reminder.at) <= new Date()) return heldKeys.includes(reminder.key);
    // Android still lists an alarm that a forced stop has dropped, or that was set before it could be exact.
    return scheduler.put(reminder).then(
      () => true,
      () => false,
    );
  }

  const held: Reminder[] = [];
  for (const reminder of reminders) if (await hold(reminder)) held.push(reminder);
  return held;
}
