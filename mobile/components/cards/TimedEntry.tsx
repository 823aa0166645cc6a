import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/core/theme/theme';
import { type TintName, size, space } from '@/tokens';
import { Dot } from '../feedback/Dot';
import { Column, Row } from '../layout/Stack';
import { Text } from '../text/Text';

interface Props {
  when: string;
  tint: TintName;
  /** A ring in place of the dot. */
  hollow?: boolean;
  /** Usually a card. */
  children: ReactNode;
}

/** One entry of a timeline: its time, a dot, and what happens then. */
export function TimedEntry({ when, tint, hollow, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row align="stretch">
      <View style={styles.margin}>
        <Row gap="xs" justify="space-between">
          <Text variant="small" bold>
            {when}
          </Text>
          <Dot tint={tint} hollow={hollow} />
        </Row>
        <View style={styles.rail} />
      </View>
      <Column grow>{children}</Column>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  margin: { minWidth: 58, paddingTop: space.md + space.xxs },
  rail: {
    flexGrow: 1,
    alignSelf: 'flex-end',
    width: 1,
    marginRight: (size.dot - 1) / 2,
    backgroundColor: palette.hairline,
  },
}));
