import { EVENT_TYPES } from '@kayoeru/contract/event';
import type { SchoolName } from '@kayoeru/contract/school';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bookmark from 'lucide-react-native/icons/bookmark';
import School from 'lucide-react-native/icons/school';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ActionButton,
  ChooseAny,
  Column,
  type Icon,
  type Option,
  Pill,
  PillStrip,
  RoundButton,
  Row,
  Sheet,
  optionsOf,
} from '@/components';
import { useCommonText } from '@/core/text/common';
import { defineTexts } from '@/core/text/texts';
import { gutter } from '@/tokens';
import { useEventTypeName } from '../event/vocabulary';
import { briefName } from '../school/identity';
import type { CalendarFilter } from './filter';

interface Props {
  schools: readonly SchoolName[];
  filter: CalendarFilter;
  onChange: (filter: CalendarFilter) => void;
}

export function FilterBar({ schools, filter, onChange }: Props): ReactNode {
  const t = useText();
  const typeName = useEventTypeName();
  return (
    <Row gap="none" style={styles.bar}>
      <Column grow>
        <PillStrip>
          <FilterPill
            icon={School}
            name={t('school')}
            options={schools.map((school) => ({ value: school.id, label: briefName(school) }))}
            values={filter.schoolIds}
            onChange={(schoolIds) => onChange({ ...filter, schoolIds })}
          />
          <FilterPill
            icon={Tag}
            name={t('type')}
            options={optionsOf(EVENT_TYPES, typeName)}
            values={filter.types}
            onChange={(types) => onChange({ ...filter, types })}
          />
        </PillStrip>
      </Column>
      <RoundButton bare icon={Bookmark} label={t('saved')} onPress={() => router.push('/saved-events')} />
      <RoundButton bare icon={BellRing} label={t('alerts')} onPress={() => router.push('/event-alerts')} />
    </Row>
  );
}

interface PillProps<Value> {
  icon: Icon;
  name: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

function FilterPill<Value>({ icon, name, options, values, onChange }: PillProps<Value>): ReactNode {
  const common = useCommonText();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const [first, ...rest] = options.filter(({ value }) => values.includes(value));
  const more = rest.length > 0 ? ` +${rest.length}` : '';
  return (
    <>
      <Pill
        icon={icon}
        label={first ? first.label + more : name}
        selected={first !== undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={name}
          onClose={close}
          footer={
            <Row>
              <ActionButton kind="plain" flex={1} label={common('clear')} onPress={() => onChange([])} />
              <ActionButton flex={2} label={common('done')} onPress={close} />
            </Row>
          }
        >
          <ChooseAny label={name} options={options} values={values} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ bar: { paddingRight: gutter } });

const useText = defineTexts({
  school: { ja: '学校', en: 'School' },
  type: { ja: '種類', en: 'Type' },
  saved: { ja: '保存したイベント', en: 'Saved events' },
  alerts: { ja: 'イベントの通知', en: 'Event alerts' },
});
