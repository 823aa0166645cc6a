import type { ReactNode } from 'react';
import { Column, Text, Touchable } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts, useLanguage } from '@/core/text/texts';
import { themedStyles } from '@/core/theme/theme';
import { corner, space } from '@/tokens';
import type { DayEntry } from '../event/entries';
import { openEvent } from '../event/links';
import { briefName } from '../school/identity';
import { WaitDial } from './WaitDial';
import { describeWait, shareOfLastDay } from './next-booking';

export function NextBookingCard({ entry, now }: { entry: DayEntry; now: Date }): ReactNode {
  const t = useText();
  const styles = useStyles();
  const { facts } = useFormats();
  const { opens, wait } = describeWait(entry, now, useLanguage());
  const { id, school, title } = entry.event;
  return (
    <Touchable role="link" onPress={() => openEvent(id)} style={styles.card}>
      <Column grow gap="xs">
        <Text variant="caption" tone="onSolid">
          {facts(t('next'), opens)}
        </Text>
        <Text variant="figure" tone="onSolid">
          {wait}
        </Text>
        <Text variant="small" tone="onSolid">
          {facts(briefName(school), title)}
        </Text>
      </Column>
      <WaitDial progress={shareOfLastDay(entry, now)} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: corner.sheet,
    backgroundColor: palette.solid,
  },
}));

const useText = defineTexts({ next: { ja: '次の予約開始', en: 'Next booking to open' } });
