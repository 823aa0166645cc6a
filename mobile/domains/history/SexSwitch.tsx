import { SEXES, type Sex } from '@kayoeru/contract/exam';
import type { ReactNode } from 'react';
import { Segmented, optionsOf } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { useGenderName } from '../school/vocabulary';

/** Picks the boys' or the girls' figures, on a chart that has no room for both. */
export function SexSwitch(props: { value: Sex; onChange: (sex: Sex) => void }): ReactNode {
  const t = useText();
  const sexName = useGenderName();
  return <Segmented label={t('label')} options={optionsOf(SEXES, sexName)} {...props} />;
}

const useText = defineTexts({ label: { ja: '男女別の偏差値', en: 'Scores for' } });
