import { type Day, dayOf } from '@kayoeru/contract/time';
import { groupBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AgendaList, CalendarProvider } from 'react-native-calendars';
import { Column } from '@/components';
import { gutter, space } from '@/tokens';
import { EntryRow } from '../event/EntryRow';
import type { DayEntry } from '../event/entries';
import { DayHeading } from './DayHeading';

interface Props {
  entries: readonly DayEntry[];
  now: Date;
  /** For the foot of the list. */
  notes: ReactNode;
}

export function AgendaView({ entries, now, notes }: Props): ReactNode {
  const today = dayOf(now);
  const sections = Object.entries(groupBy(entries, ({ day }) => day)).map(([day, data]) => ({
    key: day,
    title: day,
    data,
  }));
  return (
    <CalendarProvider date={sections[0]?.title ?? today}>
      <AgendaList
        sections={sections}
        avoidDateUpdates
        keyExtractor={({ key }: DayEntry) => key}
        // Whatever its types say, the library hands over the section's title.
        renderSectionHeader={(title: unknown) => <DayHeading day={title as Day} today={today} />}
        renderItem={({ item }: { item: DayEntry }) => (
          <View style={styles.row}>
            <EntryRow mixed entry={item} now={now} />
          </View>
        )}
        ListFooterComponent={
          <Column gap="lg" style={styles.notes}>
            {notes}
          </Column>
        }
        initialNumToRender={16}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    </CalendarProvider>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutter, paddingBottom: space.huge },
  row: { paddingVertical: space.xs },
  notes: { paddingTop: space.xl },
});
