import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components';
import { themedStyles, usePalette } from '@/core/theme/theme';
import { corner, shadow, space } from '@/tokens';
import { mapSize } from '@/tokens/map';
import { useMapColors } from '../colors';
import type { Pin } from '../scene';
import { useMapText } from '../texts';
import type { PinMark } from './mark';

type Props = Pick<Pin, 'school' | 'isInBand' | 'isFavorite'> & Pick<PinMark, 'look'>;

/** Fills the box of its mark. It is solid within the limit and hollow in the band. */
export function PinFace({ school, isInBand, isFavorite, look }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const colors = useMapColors();
  const paint = isInBand
    ? { backgroundColor: palette.page, borderColor: colors.bandPinEdge }
    : { backgroundColor: palette.solid, borderColor: colors.pinEdge };

  if (look === 'dot') return <View style={[styles.pill, paint]} />;
  if (look === 'chosen') {
    return (
      <>
        <View style={[styles.pill, styles.chosen]}>
          <Figure school={school} variant="heading" tone="page" />
        </View>
        <View style={styles.pointer} />
      </>
    );
  }
  return (
    <View style={[styles.pill, styles.lifted, paint]}>
      <Figure school={school} variant="small" tone={isInBand ? 'accent' : 'onSolid'} />
      {isFavorite && (
        <View style={styles.heart}>
          <Heart size={mapSize.dot} color={palette.heart} fill={palette.heart} />
        </View>
      )}
    </View>
  );
}

interface FigureProps extends Pick<Pin, 'school'> {
  variant: 'small' | 'heading';
  tone: 'page' | 'accent' | 'onSolid';
}

/** The score or, for a school that has none, the minutes. */
function Figure({ school: { score, commute }, variant, tone }: FigureProps): ReactNode {
  const t = useMapText();
  return (
    <Text variant={variant} bold tone={tone} allowFontScaling={false} numberOfLines={1}>
      {score ?? commute.minutes}
      {score === null && (
        <Text variant="micro" bold tone={tone} allowFontScaling={false}>
          {t('pinMinutes')}
        </Text>
      )}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: mapSize.edge,
  },
  lifted: { boxShadow: shadow.low },
  chosen: { backgroundColor: palette.text, borderColor: palette.text, boxShadow: shadow.floating },
  pointer: {
    alignSelf: 'center',
    marginTop: -1,
    borderWidth: mapSize.pointer,
    borderBottomWidth: 0,
    borderColor: 'transparent',
    borderTopColor: palette.text,
  },
  heart: {
    position: 'absolute',
    top: -space.sm,
    right: -space.sm,
    width: mapSize.heart,
    height: mapSize.heart,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.page,
    boxShadow: shadow.low,
  },
}));
