import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Column, Text, Tile, Touchable } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts, useLanguage } from '@/core/text/texts';
import { corner, space } from '@/tokens';
import type { DayEntry } from '../event/entries';
import { openEvent } from '../event/links';
import { briefName } from '../school/identity';
import { describeWait } from './next-booking';

// Below this width the large tile would break the countdown over two lines.
const ROOMY_WIDTH = 375;

export function NextBookingCard({ entry, now }: { entry: DayEntry; now: Date }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const { facts } = useFormats();
  const { width } = useWindowDimensions();
  const { id, school, title } = entry.event;
  return (
    <Card quiet padding="none" style={styles.card}>
      <Touchable role="link" onPress={() => openEvent(id)} style={styles.content}>
        <Column grow gap="xxs">
          <Text variant="caption" tone="muted">
            {t('next')}
          </Text>
          <Text variant="title">{describeWait(entry, now, language)}</Text>
          <Text variant="caption" tone="muted">
            {facts(briefName(school), title)}
          </Text>
        </Column>
        <Tile face={AlarmClock} scale={width < ROOMY_WIDTH ? 'small' : 'large'} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.sheet },
  content: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.lg },
});

const useText = defineTexts({ next: { ja: '次の予約開始', en: 'Next booking to open' } });
