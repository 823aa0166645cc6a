import { PREFECTURES, type Prefecture } from '@kayoeru/contract/geography';
import { GENDERS, SCHOOL_TYPES } from '@kayoeru/contract/school';
import { difference } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { ChooseAny, Select, Text, optionsOf } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useGenderName, usePrefectureName, useSchoolTypeName } from '../../school/vocabulary';
import { useLimitText } from '../filter-words';
import type { FieldProps } from './field-props';
import { LimitSlider } from './LimitSlider';

const PASS_RATES = { min: 1, max: 50, step: 1 };

export function GendersField({ name, query, change }: FieldProps): ReactNode {
  return (
    <ChooseAny
      label={name}
      options={optionsOf(GENDERS, useGenderName())}
      values={query.genders ?? []}
      onChange={(genders) => change({ genders })}
    />
  );
}

export function TypesField({ name, query, change }: FieldProps): ReactNode {
  return (
    <ChooseAny
      label={name}
      options={optionsOf(SCHOOL_TYPES, useSchoolTypeName())}
      values={query.types ?? []}
      onChange={(types) => change({ types })}
    />
  );
}

/** The picker adds one prefecture at a time, and a chosen one's pill takes it off. */
export function PrefecturesField({ name, query, change }: FieldProps): ReactNode {
  const t = useText();
  const prefectureName = usePrefectureName();
  const chosen = query.prefectures ?? [];
  const prompt = { value: '' as const, label: t(chosen.length === 0 ? 'everywhere' : 'another') };
  return (
    <>
      <Select<Prefecture | ''>
        label={name}
        options={[prompt, ...optionsOf(difference(PREFECTURES, chosen), prefectureName)]}
        value=""
        onChange={(added) => change({ prefectures: added ? [...chosen, added] : chosen })}
      />
      {chosen.length > 0 && (
        <ChooseAny
          label={name}
          options={optionsOf(chosen, prefectureName)}
          values={chosen}
          onChange={(prefectures) => change({ prefectures })}
        />
      )}
    </>
  );
}

export function PassRateField({ query, change }: FieldProps): ReactNode {
  const t = useText();
  const limit = useLimitText();
  return (
    <>
      <LimitSlider
        label={t('passRate')}
        range={PASS_RATES}
        bound="lower"
        value={query.minPassRate}
        describe={(min) => limit('percent', { min })}
        onChange={(minPassRate) => change({ minPassRate })}
      />
      <Text variant="caption" tone="muted">
        {t('passRateMeaning')}
      </Text>
    </>
  );
}

const useText = defineTexts({
  everywhere: { ja: 'すべての都県', en: 'All six prefectures' },
  another: { ja: '都県を追加する', en: 'Add another' },
  passRate: { ja: '合格率の下限', en: 'Minimum pass rate' },
  passRateMeaning: {
    ja: '卒業生の数に対する、東京大・京都大・一橋大・東京科学大の合格数の割合です。',
    en: 'Passes at Tokyo, Kyoto, Hitotsubashi and Science Tokyo, as a share of graduates.',
  },
});
