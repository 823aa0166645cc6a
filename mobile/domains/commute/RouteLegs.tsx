import type { Commute } from '@kayoeru/contract/commute';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { size, space } from '@/tokens';
import { LegTrack } from './LegTrack';
import { useLegWords } from './texts';

/** A route at one line a leg, for where room is short. */
export function RouteLegs({ commute: { legs, arrival, startTime } }: { commute: Commute }): ReactNode {
  const t = useText();
  const { nameOf, durationOf } = useLegWords();
  return (
    <Column role="list" gap="xs">
      {legs.map((leg, index) => (
        <Row key={index} role="listitem">
          <Text variant="small" bold style={styles.time}>
            {leg.departure}
          </Text>
          <LegTrack mode={leg.mode} color={leg.color} />
          <Text variant="small" grow style={styles.leg}>
            {t(leg === legs.at(-1) ? 'last' : 'leg', {
              name: nameOf(leg),
              from: leg.from,
              to: leg.to,
              arrival,
              startTime,
            })}
          </Text>
          <Text variant="caption" tone="muted">
            {durationOf(leg)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useText = defineTexts({
  leg: { ja: '{{name}}　{{from}} → {{to}}', en: '{{name}}, {{from}} → {{to}}' },
  last: {
    ja: '{{name}}　{{arrival}} 着（始業 {{startTime}}）',
    en: '{{name}}, arriving {{arrival}} for {{startTime}}',
  },
});

const styles = StyleSheet.create({ time: { minWidth: size.tile }, leg: { paddingVertical: space.xs } });
