import { publicOf } from '../wording/audience';
import type { Clause } from '../wording/labels';
import type { Name } from '../wording/names';
import { readSeatMark } from '../wording/seats';
import { type Details, type Fact, NAME_RANK, ROUND_RANK, factsOf } from './facts';
import { readPhrase } from './phrase';

const NUMBERED = /^(?:\d\d?[. ]|[●○])/;
const SPREAD_OUT = /^(?:\p{L} )+\p{L}$/u;
const LONGEST_VALUE = 80;

/** The facts of words that are no sentence and hold no date or time. */
export function readValue({ text, field }: Clause, isBesideDate: boolean): Fact[] {
  if (field === 'former') return [];
  if (field === 'venue' || field === 'audience') return factsOf(readVerbatim(field, text));
  if (field === 'openness' && /^(?:[×✕]|なし|無|不可)$/.test(text)) return factsOf({ meantFor: 'other-people' });
  const mark = field === 'seats' ? readSeatMark(text) : undefined;
  if (mark) return factsOf({ seats: mark });

  const phrase = SPREAD_OUT.test(text) ? text.replaceAll(' ', '') : text;
  const { name, details } = readPhrase(field === 'round' && /^\d\d?$/.test(text) ? `第${text}回` : phrase);
  if (field === 'content' && text.includes('、')) delete details.meantFor;
  const footing = isBesideDate || field === 'title' ? 'stated' : 'shown';
  if (details.round) return [{ kind: 'heading', rank: ROUND_RANK, name: undefined, footing, details }];
  if (!name || field === 'note' || field === 'seats' || field === 'openness') return factsOf(details);

  if (field === 'title' && name.kind !== 'unrelated') name.kind = 'event';
  if (field !== 'content' && isTitle(name, footing === 'stated' || NUMBERED.test(text))) {
    return [{ kind: 'heading', rank: NAME_RANK, name, footing, details }];
  }
  return factsOf(field === 'booking' || field === 'deadline' ? details : { ...details, topic: name });
}

function isTitle({ kind, text }: Name, isStated: boolean): boolean {
  if (kind === 'event') return isStated || !/、|あり$|同時|併催/.test(text);
  if (kind === 'unrelated') return isStated || /^(?:入学試験|入試)(?:日程|概要)?$/.test(text);
  return isStated && kind === 'activity' && !/、|あり|付き|可$|^\(/.test(text);
}

function readVerbatim(field: 'venue' | 'audience', text: string): Details {
  const value = text.replace(/ ?※.*| ?\([^)]*(?:ください|ます|です|持参).*|[ /、。(|]+$|\)$(?<!\(.*)/g, '');
  if (value.length > LONGEST_VALUE || !/[\p{L}\d]/u.test(value) || /^(?:未定|ー|調整中)$/.test(value)) return {};
  const meantFor = field === 'audience' ? publicOf(value) : undefined;
  return meantFor === undefined ? { [field]: value } : { [field]: value, meantFor };
}
