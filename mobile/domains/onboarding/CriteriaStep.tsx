import type { Station } from '@kayoeru/contract/station';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { ActionButton, FailureNotice, ListRow, RowGroup, Screen, Section } from '@/components';
import { useHardwareBack } from '@/core/hardware-back';
import { useCommonText } from '@/core/text/common';
import { defineTexts } from '@/core/text/texts';
import { CRITERIA, type Criteria, CriterionField } from '../profile/CriterionField';
import { profileApi } from '../profile/repository';
import { useFieldName } from '../profile/vocabulary';
import { StepHeader } from './StepHeader';

interface Props {
  station: Station;
  criteria: Criteria;
  onChange: (criteria: Criteria) => void;
  onBack: () => void;
}

export function CriteriaStep({ station, criteria, onChange, onBack }: Props): ReactNode {
  const t = useText();
  const common = useCommonText();
  const fieldName = useFieldName();
  const [save, { isLoading, error }] = profileApi.useChangeViewpointMutation();
  const finish = (): void => void save({ ...criteria, homeStationId: station.id });
  const back = { label: common('back'), onPress: onBack };
  useHardwareBack(onBack);
  return (
    <Screen
      header={<StepHeader step={2} title={t('title')} lead={t('lead')} action={back} />}
      footer={
        <>
          <FailureNotice error={error} />
          <ActionButton label={t('finish')} busy={isLoading} onPress={finish} />
        </>
      }
    >
      <RowGroup>
        <ListRow icon={House} title={fieldName('homeStation')} value={station.name} onPress={onBack} />
      </RowGroup>
      {CRITERIA.map((name) => (
        <Section key={name} title={fieldName(name)}>
          <CriterionField name={name} criteria={criteria} onChange={onChange} />
        </Section>
      ))}
    </Screen>
  );
}

const useText = defineTexts({
  title: { ja: '比べ方を決めましょう', en: 'How you compare' },
  lead: { ja: 'あとから設定でいつでも変えられます。', en: 'You can change these in Settings at any time.' },
  finish: { ja: 'はじめる', en: 'Get started' },
});
