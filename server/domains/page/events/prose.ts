import type { Day } from '@kayoeru/contract/time';
import { findAudience, publicOf } from '../wording/audience';
import type { Clause } from '../wording/labels';
import { ROUND, findNames, namesEvent } from '../wording/names';
import { readSeats } from '../wording/seats';
import type { DateRun } from './date-runs';
import { type Details, type Fact, NAME_RANK, ROUND_RANK, factsOf, groupOf } from './facts';

/** A fact and where in its sentence it stands. */
export interface Placed {
  start: number;
  fact: Fact;
}

const SENTENCE =
  /(?:ます|ました|ません|です|でした|ください|下さい)(?![^(]*\))|[しりがで]、$|に予定|の様子|を(?:開催|実施)/;
const REPORT =
  /(?:開催|実施|開か|行)(?:いた|致|され|われ|れ)?[しい]?ました|ありがとうございました|の様子|(?:開催|実施|ご|の)報告(?!会)|レポート/;
const ABOUT_HOLDING = /開催|実施|行(?:い|われ|う)|開き|日[時程]|次回|第\d+回|中止|延期|変更|追加|満席|定員/;
const FIXING_A_DAY = /^に[はも]?(?:予定|決|なり|あり|ござい|順延|振|繰|迫|控え)|お越し|お待ち|ご参加/;
const LEADS_ON = /以下|下記|次の|案内|お知らせ|お越し|参加|予定|予約|申|受付|会です/;
const DENIAL = /(?:でき|出来|おり|承れ)ません|かねます|お休み/;
const VENUE_IN_PROSE =
  /(?:会場|場所)は、?(?:いずれも|すべて|全て)?([^、。]{2,30}?)(?:です|で[、す]|とな|にな)|(?<=^|[、 をはにりら)])((?:本校|オンライン)[\p{Script=Han}ァ-ヶー\d]{0,12}|[\p{Script=Han}ァ-ヶー]{0,16}(?:ホール|講堂|体育館|会館|フォーラム|センター))(?:にて|において|で(?![はすの]))/u;

export function isProse({ text, field }: Clause): boolean {
  if (field === 'venue' || field === 'audience' || field === 'title') return false;
  // A remark after an entry does not make a sentence of it.
  return (
    SENTENCE.test(text) &&
    SENTENCE.test(text.replace(/(?<=.)※.*|[ 【][^ をにがのはへ]{0,6}(?:に達|は終了|となり)?し?ました.?$/, ''))
  );
}

/** The names and details in a sentence. Dates that it gives for anything but an event are marked as unrelated. */
export function readProse({ text, field }: Clause, runs: DateRun[], seenOn: Day): Placed[] {
  const held = runs.filter(({ meaning }) => meaning === 'held');
  const names = field === 'content' ? [] : subjectsOf(text, held.length);
  const details = readDetails(text, names.length > 0 || held.length > 0);
  const isPast = held.length > 0 && held.every(({ dates }) => dates.every(({ day }) => day !== null && day <= seenOn));
  const isReport = REPORT.test(text) || (isPast && !details.seats && /[まで]した.?$/.test(text));
  const announcesNothing = field !== 'when' && (names.length === 0 || DENIAL.test(text)) && !ABOUT_HOLDING.test(text);
  for (const run of held)
    if (isReport || announcesNothing || isOfOtherDeed(text.slice(run.end))) run.meaning = 'unrelated';

  if (isReport) details.isReport = true;
  // An event that is put off to a new day is not called off.
  if (details.seats === 'cancelled_event' && /[にへ]と?(?:延期|順延)|(?:とおり|通り).*延期/.test(text))
    delete details.seats;

  const footing = held.length > 0 && !isReport ? 'stated' : 'mentioned';
  const round = ROUND.exec(text)?.[0];
  if (names.length === 0 && round) {
    return [
      {
        start: -1,
        fact: { kind: 'heading', rank: ROUND_RANK, name: undefined, footing, details: { ...details, round } },
      },
    ];
  }
  if (names.length === 0) return factsOf(details).map((fact) => ({ start: text.length, fact }));
  // A name that is only dropped in passing does not head the dates below.
  const isInPassing = held.length === 0 && !isReport && !ABOUT_HOLDING.test(text) && !LEADS_ON.test(text);
  return names.map(({ start, ...name }) => {
    const heading: Fact = { kind: 'heading', rank: NAME_RANK, name, footing, details };
    return { start: names.length === 1 ? -1 : start, fact: isInPassing ? groupOf([heading]) : heading };
  });
}

/** Whether what is done on a date is something else than holding an event, as in 6月1日に詳細を公開します. */
function isOfOtherDeed(afterDate: string): boolean {
  const deed = /^に[^、。]{3,}/.exec(afterDate)?.[0];
  return deed !== undefined && !namesEvent(deed) && !ABOUT_HOLDING.test(deed) && !FIXING_A_DAY.test(deed);
}

/** The names that a sentence is about: one for each of its dates, or else the likeliest. */
function subjectsOf(text: string, dateCount: number): ReturnType<typeof findNames> {
  const names = findNames(text);
  if (dateCount > 1 && names.length === dateCount) return names;
  const likeliest = names.find(({ kind }) => kind === 'event') ?? names[0];
  return likeliest ? [likeliest] : [];
}

function readDetails(text: string, isAboutEvent: boolean): Details {
  const details: Details = {};
  const seats = readSeats(text);
  const audience = /対象|限定|向け/.test(text) ? findAudience(text) : undefined;
  const [, statedVenue, passingVenue] = (/会場|場所|開催|実施|行い/.test(text) && VENUE_IN_PROSE.exec(text)) || [];
  const meantFor = isAboutEvent || /公開|(?:一般|外部)の方は/.test(text) ? publicOf(text) : undefined;
  // What goes ahead is not called off with the rest of its post.
  if (seats ?? /予定(?:どおり|通り)|次回|代わり|代替/.test(text)) details.seats = seats;
  if (audience) details.audience = audience;
  if (statedVenue ?? passingVenue) details.venue = statedVenue ?? passingVenue;
  if (meantFor) details.meantFor = meantFor;
  return details;
}
