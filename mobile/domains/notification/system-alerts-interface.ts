import { NotificationContent, type Reminder, StoredNotification } from '@kayoeru/contract/notification';
import type { PushPayload } from '@kayoeru/contract/push';
import type { z } from 'zod';

/** `askable`: not granted, and the system would still put the question. */
export type Permission = 'granted' | 'askable' | 'denied';

/** A reminder that the device showed by itself has no id. */
export const TappedAlert = NotificationContent.extend({ id: StoredNotification.shape.id.optional() });
export type TappedAlert = z.infer<typeof TappedAlert>;

/** Shows reminders at their time, whether or not the app is running. */
export interface Scheduler {
  list(): Promise<Reminder[]>;
  /** Replaces any with the same key. */
  put(reminder: Reminder): Promise<void>;
  cancel(key: string): Promise<void>;
}

/** Wakes a closed app now and then. */
export interface BackgroundTask {
  define(work: () => Promise<void>): void;
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** The notifications of the phone or the browser. What a browser cannot do is optional. */
export interface SystemAlerts {
  readPermission(): Promise<Permission>;
  askPermission(): Promise<void>;
  show(payload: PushPayload): Promise<void>;
  /** Also tells of the tap that started the app. */
  onTap(handler: (alert: TappedAlert) => void): () => void;
  /** Takes away all that is showing or scheduled. */
  clear(): Promise<void>;
  openSettings?: () => void;
  openAlarmSettings?: () => void;
  scheduler?: Scheduler;
  backgroundTask?: BackgroundTask;
}
