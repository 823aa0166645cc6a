import { EVENT_TYPES } from '@kayoeru/contract/event';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Dot, Row, Text } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { type TintName, space } from '@/tokens';
import { TYPE_TINTS, useEntryKindName, useEventTypeName } from '../event/vocabulary';

export function Legend(): ReactNode {
  const t = useText();
  const kindName = useEntryKindName();
  const typeName = useEventTypeName();
  return (
    <Card quiet role="group" aria-label={t('legend')} padding="sm" gap="xs">
      <Row wrap justify="center" style={styles.line}>
        <Meaning tint="grey" label={kindName('held')} />
        <Meaning tint="grey" hollow label={kindName('booking')} />
      </Row>
      <Row wrap justify="center" style={styles.line}>
        {EVENT_TYPES.map((type) => (
          <Meaning key={type} tint={TYPE_TINTS[type]} label={typeName(type)} />
        ))}
      </Row>
    </Card>
  );
}

function Meaning({ label, ...dot }: { label: string; tint: TintName; hollow?: boolean }): ReactNode {
  return (
    <Row gap="xs">
      <Dot {...dot} />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { columnGap: space.sm, rowGap: space.none } });

const useText = defineTexts({ legend: { ja: '凡例', en: 'Legend' } });
