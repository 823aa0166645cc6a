import { type CommuteSummary, LONGEST_COMMUTE } from '@kayoeru/contract/commute';
import BusFront from 'lucide-react-native/icons/bus-front';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fact, Text } from '@/components';
import { useCommonText } from '@/core/text/common';
import { defineTexts } from '@/core/text/texts';
import { space } from '@/tokens';
import { useSchoolWord, useTransfersText } from '../school/vocabulary';

interface Props {
  commute: CommuteSummary | null;
  withMinutes: boolean;
}

/** A commute on one line: its minutes, its transfers and when to leave home. */
export function CommuteFacts({ commute, withMinutes }: Props): ReactNode {
  const t = useText();
  const word = useSchoolWord();
  const common = useCommonText();
  const transfersText = useTransfersText();
  if (!commute) {
    return (
      <View style={styles.facts}>
        <Fact quiet icon={TrainFront}>
          {word('noRoute', { count: LONGEST_COMMUTE })}
        </Fact>
      </View>
    );
  }
  const transfers = transfersText(commute.transfers);
  return (
    <View style={styles.facts}>
      {withMinutes && (
        <Fact quiet icon={TrainFront}>
          <Text variant="small" bold>
            {word('minutes', { count: commute.minutes })}
          </Text>
          {commute.estimated && ` ${common('estimate')}`}
        </Fact>
      )}
      <Fact quiet icon={commute.endsByBus ? BusFront : Repeat2}>
        {commute.endsByBus ? t('thenBus', { transfers }) : transfers}
      </Fact>
      <Fact quiet icon={DoorOpen}>
        {t('leaveAt', { time: commute.latestDeparture })}
      </Fact>
    </View>
  );
}

const useText = defineTexts({
  thenBus: { ja: '{{transfers}}＋バス', en: '{{transfers}} + bus' },
  leaveAt: { ja: '{{time}} に出発', en: 'Leave {{time}}' },
});

const styles = StyleSheet.create({ facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md } });
