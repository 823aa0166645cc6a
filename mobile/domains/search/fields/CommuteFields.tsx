import { COMMUTE_LIMIT, MINUTES_TO_STATION, MOST_TRANSFERS } from '@kayoeru/contract/commute';
import { toClockTime, toMinutes } from '@kayoeru/contract/time';
import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { Segmented, optionsOf } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useLimitText } from '../filter-words';
import type { FieldProps } from './field-props';
import { LimitSlider } from './LimitSlider';

const MINUTES = { ...COMMUTE_LIMIT, step: 5 };
const DEPARTURES = { min: toMinutes('06:00'), max: toMinutes('09:00'), step: 5 };
const TRANSFER_LIMITS = [undefined, ...range(MOST_TRANSFERS + 1)];

export function MinutesField({ query, change }: FieldProps): ReactNode {
  const t = useText();
  const limit = useLimitText();
  return (
    <LimitSlider
      label={t('minutes')}
      range={MINUTES}
      bound="upper"
      value={query.maxMinutes}
      describe={(count) => limit('minutes', { count })}
      onChange={(maxMinutes) => change({ maxMinutes })}
    />
  );
}

export function TransfersField({ query, change }: FieldProps): ReactNode {
  const t = useText();
  const nameOf = (count: number | undefined): string =>
    count === undefined ? t('anyTransfers') : t(count === 0 ? 'direct' : 'upTo', { count });
  return (
    <Segmented
      label={t('transfers')}
      options={optionsOf(TRANSFER_LIMITS, nameOf)}
      value={query.maxTransfers}
      onChange={(maxTransfers) => change({ maxTransfers })}
    />
  );
}

export function DepartureField({ query: { departAfter }, change }: FieldProps): ReactNode {
  const t = useText();
  return (
    <LimitSlider
      label={t('departure', { count: MINUTES_TO_STATION })}
      range={DEPARTURES}
      bound="lower"
      value={departAfter === undefined ? undefined : toMinutes(departAfter)}
      describe={(minutes) => t('orLater', { time: toClockTime(minutes) })}
      onChange={(minutes) => change({ departAfter: minutes === undefined ? undefined : toClockTime(minutes) })}
    />
  );
}

const useText = defineTexts({
  minutes: { ja: '最寄り駅から学校まで', en: 'Longest commute' },
  transfers: { ja: '乗換の回数', en: 'Most transfers' },
  anyTransfers: { ja: 'すべて', en: 'Any' },
  direct: { ja: 'なし', en: 'None' },
  upTo: { ja: '〜{{count}}回', en: '≤ {{count}}' },
  departure: { ja: '家を出る時刻（駅まで{{count}}分）', en: 'Leave home ({{count}} min to the station)' },
  orLater: { ja: '{{time}} 以降', en: '{{time}} or later' },
});
