import { type SchoolEvent, isPast } from '@kayoeru/contract/event';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Row, Text, TimedEntry, Touchable } from '@/components';
import { space } from '@/tokens';
import { briefName } from '../school/identity';
import { EventBell } from './EventBell';
import { openEvent } from './links';
import { type Status, useStatuses } from './statuses';
import { TYPE_TINTS } from './vocabulary';

interface Props {
  event: SchoolEvent;
  now: Date;
  /** The time or day in the margin. */
  when: string;
  /** For a list that holds several schools' events. */
  namesSchool?: boolean;
  /** The line beneath the title. */
  detail: string;
  /** The row stands for the opening of its booking. */
  hollow?: boolean;
  /** What this list has to say of it, ahead of its own badges. */
  remarks?: readonly Status[];
}

/** An event on a timeline, with its bell. */
export function EventRow({ event, now, when, namesSchool, detail, hollow, remarks = [] }: Props): ReactNode {
  const { standing, booked } = useStatuses(event, now);
  const hasSeat = event.pref.booked && event.capacityStatus !== 'cancelled_event';
  const badges = [...remarks, ...(hasSeat ? booked : standing)];
  const isOver = isPast(event, now);
  return (
    <TimedEntry when={when} tint={TYPE_TINTS[event.type]} hollow={hollow}>
      <Card padding="none">
        <Touchable role="link" onPress={() => openEvent(event.id)} style={styles.words}>
          <Text bold tone={isOver ? 'muted' : 'text'} style={styles.title}>
            {event.title}
          </Text>
          <Row wrap style={styles.facts}>
            {namesSchool && <Text variant="caption">{briefName(event.school)}</Text>}
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          </Row>
          {badges.length > 0 && (
            <Row wrap gap="xs" style={styles.badges}>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </Touchable>
        <View style={styles.bell}>{!isOver && <EventBell event={event} now={now} />}</View>
      </Card>
    </TimedEntry>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xxs, padding: space.md },
  title: { marginRight: space.xxl },
  facts: { rowGap: space.none },
  badges: { marginTop: space.xs },
  bell: { position: 'absolute', top: space.xxs, right: space.xxs },
});
