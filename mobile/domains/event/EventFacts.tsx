import type { SchoolEvent } from '@kayoeru/contract/event';
import Calendar from 'lucide-react-native/icons/calendar';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Column, Fact, LinkButton, Row, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts } from '@/core/text/texts';
import { space } from '@/tokens';
import { SchoolTile } from '../school/SchoolTile';
import { openSchool } from '../school/links';
import { useStatuses } from './statuses';
import { TYPE_TINTS, spanText, useCapacityName, useEventTypeName } from './vocabulary';

export function EventFacts({ event, now }: { event: SchoolEvent; now: Date }): ReactNode {
  const t = useText();
  const formats = useFormats();
  const typeName = useEventTypeName();
  const capacityName = useCapacityName();
  const { standing, booked } = useStatuses(event, now);
  const opens = event.bookingOpensAt ? formats.moment(event.bookingOpensAt) : event.bookingOpensText;
  return (
    <Column gap="sm">
      <Row wrap>
        <Badge label={typeName(event.type)} tint={TYPE_TINTS[event.type]} />
        {standing.length === 0 && <Badge label={capacityName('unknown')} />}
        {[...standing, ...booked].map((status) => (
          <Badge key={status.label} {...status} />
        ))}
        <Text variant="caption" tone="muted">
          {t(event.checkedAt ? 'checked' : 'updated', { ago: formats.ago(event.checkedAt ?? event.updatedAt, now) })}
        </Text>
      </Row>
      <Row gap="md">
        <SchoolTile school={event.school} />
        <Column grow>
          <Text variant="figure" role="heading" aria-level={1} selectable>
            {event.title}
          </Text>
          <Row style={styles.school}>
            <LinkButton label={event.school.name} onPress={() => openSchool(event.schoolId)} />
          </Row>
        </Column>
      </Row>
      <Fact icon={Calendar}>{spanText(event, formats)}</Fact>
      {event.venue ? <Fact icon={MapPin}>{event.venue}</Fact> : null}
      {event.audience ? <Fact icon={Users}>{event.audience}</Fact> : null}
      <Fact icon={Ticket}>{opens ? t('opens', { when: opens }) : t('opensUnknown')}</Fact>
      {event.bookingClosesAt ? (
        <Fact icon={Hourglass}>{t('closes', { when: formats.moment(event.bookingClosesAt) })}</Fact>
      ) : null}
    </Column>
  );
}

// The link's target is taller than its words, which belong close under the title.
const styles = StyleSheet.create({ school: { marginVertical: -space.sm } });

const useText = defineTexts({
  checked: { ja: '最終確認 {{ago}}', en: 'Checked {{ago}}' },
  updated: { ja: '最終更新 {{ago}}', en: 'Updated {{ago}}' },
  opens: { ja: '予約開始 {{when}}', en: 'Booking opens {{when}}' },
  opensUnknown: { ja: '予約開始日の情報はありません', en: 'No booking date is known' },
  closes: { ja: '予約締切 {{when}}', en: 'Booking closes {{when}}' },
});
