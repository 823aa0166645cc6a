import type { Commute } from '@kayoeru/contract/commute';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '@/components';
import { defineTexts } from '@/core/text/texts';
import { size, space } from '@/tokens';
import { useSchoolWord } from '../school/vocabulary';
import { LegTrack } from './LegTrack';
import { useLegWords } from './texts';

/** A route at one line a leg, under facts that say whether it is an estimate. */
export function RouteLegs({ commute: { legs, arrival, startTime } }: { commute: Commute }): ReactNode {
  const t = useText();
  const word = useSchoolWord();
  const { nameOf } = useLegWords();
  return (
    <Column role="list" gap="xs">
      {legs.map((leg, index) => (
        <Row key={index} role="listitem">
          <Text variant="small" bold style={styles.time}>
            {leg.departure}
          </Text>
          <LegTrack mode={leg.mode} color={leg.color} />
          <View style={styles.leg}>
            <Text variant="small">{nameOf(leg)}</Text>
            <Text variant="small" tone="muted">
              {leg === legs.at(-1) ? t('arrival', { arrival, startTime }) : `${leg.from} → ${leg.to}`}
            </Text>
          </View>
          <Text variant="caption" tone="muted">
            {word('minutes', { count: leg.minutes })}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useText = defineTexts({
  arrival: { ja: '{{arrival}} 着（始業 {{startTime}}）', en: 'arriving {{arrival}} for {{startTime}}' },
});

const styles = StyleSheet.create({
  time: { minWidth: size.tile },
  leg: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingVertical: space.xs },
});
