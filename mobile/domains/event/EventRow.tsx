import { type SchoolEvent, isPast } from '@kayoeru/contract/event';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Row, Text, TimedEntry, Touchable } from '@/components';
import { space } from '@/tokens';
import { EventBell } from './EventBell';
import { openEvent } from './links';
import { type Status, useStatuses } from './statuses';
import { TYPE_TINTS } from './vocabulary';

interface Props {
  event: SchoolEvent;
  now: Date;
  /** The time or day in the margin. */
  when: string;
  /** The line beneath the title. */
  detail: string;
  /** The row stands for the opening of its booking. */
  hollow?: boolean;
  /** What this list has to say of it, ahead of its own badges. */
  remarks?: readonly Status[];
}

/** An event on a timeline, with its bell. */
export function EventRow({ event, now, when, detail, hollow, remarks = [] }: Props): ReactNode {
  const { standing, booked } = useStatuses(event, now);
  const hasSeat = event.pref.booked && event.capacityStatus !== 'cancelled_event';
  const badges = [...remarks, ...(hasSeat ? booked : standing)];
  const isOver = isPast(event, now);
  return (
    <TimedEntry when={when} tint={TYPE_TINTS[event.type]} hollow={hollow}>
      <Card padding="none" style={styles.card}>
        <View style={styles.main}>
          <Touchable role="link" onPress={() => openEvent(event.id)} style={styles.words}>
            <Text bold tone={isOver ? 'muted' : 'text'}>
              {event.title}
            </Text>
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
            {badges.length > 0 && (
              <Row wrap gap="xs" style={styles.badges}>
                {badges.map((badge) => (
                  <Badge key={badge.label} {...badge} />
                ))}
              </Row>
            )}
          </Touchable>
        </View>
        {!isOver && <EventBell event={event} now={now} />}
      </Card>
    </TimedEntry>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xxs },
  main: { flex: 1 },
  words: { padding: space.md, paddingRight: space.none },
  badges: { marginTop: space.sm },
});
