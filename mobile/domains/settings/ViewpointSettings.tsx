import { pick } from 'es-toolkit/object';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { ActionButton, FailureNotice, ListRow, RowGroup, Sheet, Spinner } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { type Criteria, type Criterion, CriterionField } from '../profile/CriterionField';
import { useProfile } from '../profile/hooks';
import { type Viewpoint, profileApi } from '../profile/repository';
import { useChildSexName, useFieldName } from '../profile/vocabulary';
import { useScaleName } from '../school/vocabulary';
import { StationPicker } from '../station/StationPicker';

export function ViewpointSettings(): ReactNode {
  const fieldName = useFieldName();
  const scaleName = useScaleName();
  const sexName = useChildSexName();
  const profile = useProfile();
  const [editing, setEditing] = useState<Criterion | 'homeStation'>();
  const close = (): void => setEditing(undefined);

  const rows = [
    { name: 'homeStation', icon: House, tint: 'blue', value: profile.homeStation?.name },
    { name: 'scoreScale', icon: ChartLine, tint: 'violet', value: scaleName(profile.scoreScale) },
    { name: 'schoolStartTime', icon: Clock, tint: 'amber', value: profile.schoolStartTime },
    { name: 'childSex', icon: UserRound, tint: 'green', value: sexName(profile.childSex ?? 'unset') },
  ] as const;
  return (
    <>
      <RowGroup>
        {rows.map(({ name, ...row }) => (
          <ListRow key={name} {...row} title={fieldName(name)} onPress={() => setEditing(name)} />
        ))}
      </RowGroup>
      {editing === 'homeStation' ? (
        <StationSheet onClose={close} />
      ) : (
        editing && <CriterionSheet name={editing} onClose={close} />
      )}
    </>
  );
}

function StationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const fieldName = useFieldName();
  const { save, isSaving, error } = useSave(onClose);
  const footer = isSaving ? <Spinner /> : error !== undefined && <FailureNotice error={error} />;
  return (
    <Sheet title={fieldName('homeStation')} scrolls={false} footer={footer} onClose={onClose}>
      <StationPicker onPick={({ id }) => save({ homeStationId: id })} />
    </Sheet>
  );
}

function CriterionSheet({ name, onClose }: { name: Criterion; onClose: () => void }): ReactNode {
  const t = useText();
  const fieldName = useFieldName();
  const [criteria, setCriteria] = useState<Criteria>(useProfile());
  const { save, isSaving, error } = useSave(onClose);
  return (
    <Sheet
      title={fieldName(name)}
      footer={<ActionButton label={t('save')} busy={isSaving} onPress={() => save(pick(criteria, [name]))} />}
      onClose={onClose}
    >
      <CriterionField name={name} criteria={criteria} onChange={setCriteria} />
      <FailureNotice error={error} />
    </Sheet>
  );
}

function useSave(onSaved: () => void): { save: (change: Viewpoint) => void; isSaving: boolean; error: unknown } {
  const [changeViewpoint, { isLoading, error }] = profileApi.useChangeViewpointMutation();
  async function save(change: Viewpoint): Promise<void> {
    if ((await changeViewpoint(change)).data) onSaved();
  }
  return { save: (change) => void save(change), isSaving: isLoading, error };
}

const useText = defineTexts({ save: { ja: '保存', en: 'Save' } });
