import type { Day } from '@kayoeru/contract/time';
import type { ReactNode } from 'react';
import { Badge, Row, Text } from '@/components';
import { useFormats } from '@/core/text/format';
import { defineTexts, useLanguage } from '@/core/text/texts';
import { themedStyles } from '@/core/theme/theme';
import { space } from '@/tokens';
import { holidayOn } from './holidays';

export function DayHeading({ day, today }: { day: Day; today: Day }): ReactNode {
  const t = useText();
  const styles = useStyles();
  const formats = useFormats();
  const language = useLanguage();
  const holiday = holidayOn(day);
  return (
    <Row wrap style={styles.heading}>
      <Text variant="heading" role="heading" aria-level={2}>
        {formats.day(day)}
      </Text>
      {day === today && <Badge tint="blue" label={t('today')} />}
      {holiday && <Badge tint="rose" label={holiday[language]} />}
    </Row>
  );
}

// In the agenda it stays at the top while its rows pass beneath.
const useStyles = themedStyles((palette) => ({
  heading: { paddingTop: space.md, paddingBottom: space.xs, backgroundColor: palette.page },
}));

const useText = defineTexts({ today: { ja: '今日', en: 'Today' } });
