import { type EventSpan, type SchoolEvent, isPast } from './event';
import type { ReminderKind } from './notification';
import { type ClockTime, MINUTE_MS, atTime, dayOf, hasTime, toInstant } from './time';

export const REMINDER_TIME: ClockTime = '09:00';
export const REMINDER_LEAD_MINUTES = 15;

/** The three kinds beneath an event's switch. Each has a category of the same name in Settings. */
export const ALERT_TOPICS = ['notifySeats', 'notifyBooking', 'notifyChanges'] as const;
export type AlertTopic = (typeof ALERT_TOPICS)[number];

type Bookable = EventSpan & Pick<SchoolEvent, 'bookingOpensAt' | 'capacityStatus'>;

export interface ReminderTime {
  kind: ReminderKind;
  at: Date;
}

/** When an event's booking reminders go out, earliest first. */
export function reminderTimes(event: Bookable): ReminderTime[] {
  const opens = event.bookingOpensAt;
  if (opens === null || event.capacityStatus === 'cancelled_event') return [];
  const times: ReminderTime[] = [{ kind: 'booking_today', at: atTime(dayOf(opens), REMINDER_TIME) }];
  if (hasTime(opens)) {
    times.push({ kind: 'booking_soon', at: new Date(toInstant(opens).getTime() - REMINDER_LEAD_MINUTES * MINUTE_MS) });
  }
  return times.filter(({ at }) => !isPast(event, at)).sort((a, b) => a.at.getTime() - b.at.getTime());
}

/** Everything that decides what one user hears of one event. */
export interface AlertSituation {
  event: Bookable & Pick<SchoolEvent, 'pref'>;
  isFavorite: boolean;
  /** The profile will do. */
  categories: Record<AlertTopic, boolean>;
  now: Date;
}

export type Silence = 'past' | 'not_favorite' | 'event_off' | 'called_off' | 'booked' | 'kind_off' | 'category_off';

/** Why one kind of alert will not come, or null if it will. */
export function silenceOf(topic: AlertTopic, { event, isFavorite, categories, now }: AlertSituation): Silence | null {
  const isAboutBooking = topic !== 'notifyChanges';
  if (isPast(event, now)) return 'past';
  if (!isFavorite) return 'not_favorite';
  if (!event.pref.notify) return 'event_off';
  if (isAboutBooking && event.capacityStatus === 'cancelled_event') return 'called_off';
  if (isAboutBooking && event.pref.booked) return 'booked';
  if (!event.pref[topic]) return 'kind_off';
  return categories[topic] ? null : 'category_off';
}

export type Outlook =
  | ({ next: 'reminder' } & ReminderTime)
  /** `seat`: it is full now. `seat_if_full`: it is not yet. `reminder_once_dated`: booking has no day yet. */
  | { next: 'seat' | 'changes' | 'reminder_once_dated' | 'seat_if_full' }
  /** `topic` is the switch to turn on, where the reason is a kind or a category. */
  | { next: 'nothing'; reason: Silence; topic: AlertTopic };

/** What the user will hear next about an event, or why they will hear nothing. */
export function outlookOf(situation: AlertSituation): Outlook {
  let silenced: Outlook | undefined;
  for (const [topic, outlook] of prospectsOf(situation)) {
    const reason = silenceOf(topic, situation);
    if (reason === null) return outlook;
    // A switch that is on here but off in Settings is the cause that the user cannot see.
    if (!silenced || reason === 'category_off') silenced = { next: 'nothing', reason, topic };
  }
  return silenced ?? { next: 'changes' };
}

/** What could still happen to the event, the most pressing first. */
function* prospectsOf({ event, now }: AlertSituation): Generator<[AlertTopic, Outlook]> {
  const reminder = reminderTimes(event).find(({ at }) => at > now);
  if (event.capacityStatus === 'full') yield ['notifySeats', { next: 'seat' }];
  if (reminder) yield ['notifyBooking', { next: 'reminder', ...reminder }];
  yield ['notifyChanges', { next: 'changes' }];
  if (event.bookingOpensAt === null) yield ['notifyBooking', { next: 'reminder_once_dated' }];
  yield ['notifySeats', { next: 'seat_if_full' }];
}
