import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/core/theme/theme';
import { corner, size, space, timing } from '@/tokens';
import { Card } from '../cards/Card';
import { Column, Row } from '../layout/Stack';
import { Spinner } from './Spinner';

/** True once something has gone on for long enough to deserve a spinner. */
export function useIsSlow(isWaiting = true): boolean {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setSlow(true), timing.slow);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isWaiting]);
  return isSlow;
}

/** The outline of rows that are on their way. */
export function Waiting({ rows = 4 }: { rows?: number }): ReactNode {
  const styles = useStyles();
  const isSlow = useIsSlow();
  return (
    <Column gap="sm" aria-busy>
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} padding="md">
          <Row gap="md">
            <View style={styles.tile}>{isSlow && row === 0 && <Spinner />}</View>
            <Column grow gap="sm">
              <View style={styles.line} />
              <View style={[styles.line, styles.short]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    width: size.tile,
    height: size.tile,
    justifyContent: 'center',
    borderRadius: corner.tile,
    backgroundColor: palette.fill,
  },
  line: { width: '70%', height: space.md, borderRadius: corner.mark, backgroundColor: palette.fill },
  short: { width: '40%' },
}));
