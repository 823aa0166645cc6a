import type { SchoolEvent } from '@kayoeru/contract/event';
import { outlookOf } from '@kayoeru/contract/outlook';
import type { SchoolName } from '@kayoeru/contract/school';
import type { ReactNode } from 'react';
import { Column, Pill, Row, RowGroup, SwitchRow, Text } from '@/components';
import { tick } from '@/core/haptics';
import { useAppDispatch } from '@/core/store/hooks';
import { useCommonText } from '@/core/text/common';
import { useFormats } from '@/core/text/format';
import { defineTexts, useLanguage } from '@/core/text/texts';
import { showToast } from '@/core/toast';
import { useProfile } from '../profile/hooks';
import { SchoolTile } from '../school/SchoolTile';
import { useSwitchChange } from './hooks';
import { describeOutlook } from './outlook-words';
import { eventsSwitched } from './repository';
import { OUTLOOK_LOOKS } from './topic-looks';

interface Props {
  school: SchoolName;
  events: readonly SchoolEvent[];
  now: Date;
}

/** One favourite's switches, with all on and all off. */
export function SchoolSwitches({ school, events, now }: Props): ReactNode {
  const t = useText();
  const common = useCommonText();
  const dispatch = useAppDispatch();

  function turnAll(notify: boolean): void {
    const turned = events.filter(({ pref }) => pref.notify !== notify);
    const undo = (): unknown => dispatch(eventsSwitched({ eventIds: turned.map(({ id }) => id), notify: !notify }));
    tick();
    // All are named, since another device may have turned one that looks right here.
    dispatch(eventsSwitched({ eventIds: events.map(({ id }) => id), notify }));
    showToast({ message: t(notify ? 'turnedOn' : 'turnedOff'), action: { label: common('undo'), onPress: undo } });
  }

  return (
    <Column role="region" aria-label={school.name} gap="xs">
      <Row gap="md">
        <SchoolTile school={school} scale="small" />
        <Text variant="heading" role="heading" aria-level={2} grow>
          {school.name}
        </Text>
      </Row>
      <Row wrap>
        <Text variant="caption" tone="muted" grow>
          {t('tally', { on: events.filter(({ pref }) => pref.notify).length, all: events.length })}
        </Text>
        <Pill label={t('allOn')} onPress={() => turnAll(true)} />
        <Pill label={t('allOff')} onPress={() => turnAll(false)} />
      </Row>
      <RowGroup>
        {events.map((event) => (
          <EventSwitch key={event.id} event={event} now={now} />
        ))}
      </RowGroup>
    </Column>
  );
}

function EventSwitch({ event, now }: { event: SchoolEvent; now: Date }): ReactNode {
  const { moment } = useFormats();
  const change = useSwitchChange(event);
  const outlook = outlookOf({ event, isFavorite: true, categories: useProfile(), now });
  const line = describeOutlook(outlook, now, useLanguage());
  return (
    <SwitchRow
      bold
      {...OUTLOOK_LOOKS[outlook.next]}
      title={event.title}
      detail={`${moment(event.startsAt)}\n${line}`}
      checked={event.pref.notify}
      onChange={(notify) => change({ notify })}
    />
  );
}

const useText = defineTexts({
  tally: { ja: '{{all}}件中 {{on}}件オン', en: '{{on}} of {{all}} on' },
  allOn: { ja: 'すべてオン', en: 'All on' },
  allOff: { ja: 'すべてオフ', en: 'All off' },
  turnedOn: { ja: 'この学校の通知をすべてオンにしました', en: 'All of this school’s events are on' },
  turnedOff: { ja: 'この学校の通知をすべてオフにしました', en: 'All of this school’s events are off' },
});
