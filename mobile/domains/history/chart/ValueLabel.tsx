import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components';
import { themedStyles } from '@/core/theme/theme';
import { type Tone, corner } from '@/tokens';
import { chartSize } from '@/tokens/chart';

interface Props {
  top: number;
  left: number;
  width: number;
  tone?: Tone;
  /** Hides any rule or line that runs behind it. */
  masks?: boolean;
  children: string;
}

/** The figure on a point or a bar, centred in its year's column. */
export function ValueLabel({ tone, masks, children, ...place }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.column, place]}>
      <Text
        testID="value"
        variant="caption"
        bold
        tone={tone}
        allowFontScaling={false}
        style={[styles.figure, masks && styles.mask]}
      >
        {children}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  column: { position: 'absolute', alignItems: 'center' },
  figure: { lineHeight: chartSize.valueLabel },
  mask: { borderRadius: corner.mark, backgroundColor: palette.page },
}));
