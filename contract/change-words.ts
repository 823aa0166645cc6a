import { CapacityStatus, type ChangedField, type EventChange, EventType } from './event';
import { FORMATS } from './format';
import type { Language, Localized } from './language';
import { dayOf, hasTime, timeOf } from './time';

export type Change = Pick<EventChange, 'field' | 'oldValue' | 'newValue'>;

export const EVENT_TYPE_NAMES: Record<EventType, Localized> = {
  info_session: { ja: '説明会', en: 'Info session' },
  festival: { ja: '文化祭', en: 'Festival' },
  open_campus: { ja: '見学・体験', en: 'Open campus' },
  trial_exam: { ja: '入試体験', en: 'Trial exam' },
  other: { ja: 'その他', en: 'Other' },
};

const FIELD_NAMES: Record<Exclude<ChangedField, 'capacityStatus'>, Localized> = {
  startsAt: { ja: '開始', en: 'Start' },
  endsAt: { ja: '終了', en: 'End' },
  venue: { ja: '会場', en: 'Venue' },
  bookingOpensAt: { ja: '予約開始', en: 'Booking start' },
  bookingOpensText: { ja: '予約時期', en: 'Booking note' },
  bookingClosesAt: { ja: '予約締切', en: 'Booking deadline' },
  bookingUrl: { ja: '予約ページ', en: 'Booking page' },
  audience: { ja: '対象', en: 'Audience' },
  title: { ja: '名称', en: 'Title' },
  type: { ja: '種類', en: 'Type' },
};

const CAPACITY_NEWS: Record<CapacityStatus | 'reopened' | 'reinstated', Localized> = {
  unknown: { ja: '空席状況の掲載がなくなりました', en: 'Seats are no longer shown' },
  available: { ja: '空席ありと掲載されました', en: 'Seats became available' },
  full: { ja: '満席になりました', en: 'It filled up' },
  cancelled_event: { ja: '中止になりました', en: 'It was called off' },
  reopened: { ja: '空席が出ました', en: 'A seat opened' },
  reinstated: { ja: '中止が取り消されました', en: 'It is on again' },
};

const MOMENT_FIELDS = new Set<ChangedField>(['startsAt', 'endsAt', 'bookingOpensAt', 'bookingClosesAt']);

/** Changes made together as a parent would say them, in an event's history and in a notification alike. */
export function describeChanges(changes: readonly Change[], language: Language): string[] {
  const start = changes.find(({ field }) => field === 'startsAt');
  return changes
    .filter((change) => !(change.field === 'endsAt' && start && onlyFollows(change, start)))
    .map((change) => describeChange(change, language));
}

/** An end that keeps its time and goes to the start's new day is no news of its own. */
function onlyFollows(end: Change, start: Change): boolean {
  const daysOf = ({ oldValue, newValue }: Change): string => [oldValue, newValue].map((at) => at && dayOf(at)).join();
  return keeps(timeOf, end) && daysOf(end) === daysOf(start);
}

function keeps(part: (moment: string) => string, { oldValue, newValue }: Change): boolean {
  return !!oldValue && !!newValue && [oldValue, newValue].every(hasTime) && part(oldValue) === part(newValue);
}

function describeChange(change: Change, language: Language): string {
  if (change.field === 'capacityStatus') return capacityNews(change)[language];

  const say = (text: Localized): string => text[language];
  const isNewDay = change.field === 'startsAt' && keeps(timeOf, change);
  const field = say(isNewDay ? { ja: '開催日', en: 'Date' } : FIELD_NAMES[change.field]);
  const [before, after] = valueWords(change, language);
  if (!after) return say({ ja: `「${field}」の掲載がなくなりました`, en: `${field} no longer given` });
  if (change.field === 'bookingUrl') {
    return before
      ? say({ ja: '予約ページが変わりました', en: 'The booking page moved' })
      : say({ ja: '予約ページが公開されました', en: 'The booking page went up' });
  }
  return before
    ? say({ ja: `${field} ${before} → ${after}`, en: `${field}: ${before} → ${after}` })
    : say({ ja: `「${field} ${after}」が掲載されました`, en: `${field} announced: ${after}` });
}

function capacityNews({ oldValue, newValue }: Change): Localized {
  if (oldValue === 'cancelled_event') return CAPACITY_NEWS.reinstated;
  if (oldValue === 'full' && newValue === 'available') return CAPACITY_NEWS.reopened;
  return CAPACITY_NEWS[CapacityStatus.catch('unknown').parse(newValue)];
}

function valueWords(change: Change, language: Language): (string | null)[] {
  const { field, oldValue, newValue } = change;
  const both = (write: (value: string) => string): (string | null)[] =>
    [oldValue, newValue].map((value) => value && write(value));
  if (field === 'type') return both((type) => EVENT_TYPE_NAMES[EventType.catch('other').parse(type)][language]);
  if (!MOMENT_FIELDS.has(field)) return [oldValue, newValue];
  if (keeps(dayOf, change)) return both(timeOf);
  return both(FORMATS[language][keeps(timeOf, change) ? 'day' : 'moment']);
}
