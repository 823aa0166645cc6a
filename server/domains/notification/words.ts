import { type Change, describeChanges } from '@kayoeru/contract/change-words';
import type { SchoolEvent } from '@kayoeru/contract/event';
import { FORMATS } from '@kayoeru/contract/format';
import type { Language, Localized } from '@kayoeru/contract/language';
import type { NotificationContent, ReminderKind } from '@kayoeru/contract/notification';
import type { SchoolName } from '@kayoeru/contract/school';
import { hasTime, timeOf } from '@kayoeru/contract/time';

type School = Pick<SchoolName, 'name' | 'shortName'>;

type EventFacts = { school: School; event: Pick<SchoolEvent, 'title' | 'startsAt' | 'bookingOpensAt'> } & (
  | { kind: 'seat_opened' | ReminderKind }
  /** `event` is the soonest of them. */
  | { kind: 'event_added'; count: number }
  | { kind: 'event_changed'; changes: Change[] }
);

/** What a notification says. It is stored in this form, and so follows a user who changes language. */
export type Facts =
  | EventFacts
  | { kind: 'digest'; count: number; headlines: { school: School; title: string }[] }
  | { kind: 'answer'; teacher: string; question: string };

const COLON: Localized = { ja: '：', en: ': ' };

export function isCalledOff(changes: readonly Change[]): boolean {
  return changes.some(({ field, newValue }) => field === 'capacityStatus' && newValue === 'cancelled_event');
}

export function wordsOf(facts: Facts, language: Language): Pick<NotificationContent, 'title' | 'body'> {
  const headline = headlineOf(facts)[language];
  const from = (school: School, text: string): string => `${school.shortName ?? school.name}${COLON[language]}${text}`;
  if (facts.kind === 'answer') return { title: headline, body: facts.question };
  if (facts.kind === 'digest') {
    return { title: headline, body: facts.headlines.map(({ school, title }) => from(school, title)).join('\n') };
  }

  const formats = FORMATS[language];
  const event = formats.facts(facts.event.title, formats.moment(facts.event.startsAt));
  return { title: from(facts.school, headline), body: [event, ...detailsOf(facts, language)].join('\n') };
}

// A reminder may arrive late, so it gives the time of opening and never the minutes that are left.
function headlineOf(facts: Facts): Localized {
  switch (facts.kind) {
    case 'seat_opened':
      return { ja: '空席が出ました', en: 'a seat has opened' };
    case 'booking_today':
    case 'booking_soon': {
      const opens = facts.event.bookingOpensAt;
      if (!opens || !hasTime(opens)) return { ja: '本日 予約開始', en: 'booking opens today' };
      const time = timeOf(opens);
      return facts.kind === 'booking_soon'
        ? { ja: `まもなく ${time} 予約開始`, en: `booking opens soon, at ${time}` }
        : { ja: `本日 ${time} 予約開始`, en: `booking opens today, from ${time}` };
    }
    case 'event_added':
      return facts.count === 1
        ? { ja: 'イベントが追加されました', en: 'a new event' }
        : { ja: `イベントが${facts.count}件追加されました`, en: `${facts.count} new events` };
    case 'event_changed':
      return isCalledOff(facts.changes)
        ? { ja: 'イベントが中止になりました', en: 'an event is called off' }
        : { ja: 'イベント内容の変更', en: 'an event has changed' };
    case 'digest':
      return {
        ja: `今朝の学校ニュース（${facts.count}件）`,
        en: `This morning's school news: ${facts.count} ${facts.count === 1 ? 'item' : 'items'}`,
      };
    case 'answer':
      return { ja: `${facts.teacher}から回答が届きました`, en: `${facts.teacher} has answered your question` };
  }
}

function detailsOf(facts: EventFacts, language: Language): string[] {
  if (facts.kind === 'event_added' && facts.count > 1) {
    return [{ ja: `ほか${facts.count - 1}件`, en: `and ${facts.count - 1} more` }[language]];
  }
  if (facts.kind !== 'event_changed' || isCalledOff(facts.changes)) return [];
  return describeChanges(facts.changes, language);
}
