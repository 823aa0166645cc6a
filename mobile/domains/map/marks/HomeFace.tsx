import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from '@/components';
import { themedStyles } from '@/core/theme/theme';
import { corner, shadow } from '@/tokens';
import { mapSize } from '@/tokens/map';
import { useMapText } from '../texts';

export function HomeFace(): ReactNode {
  const styles = useStyles();
  const t = useMapText();
  return (
    <View accessible role="img" aria-label={t('home')} style={styles.home}>
      <Glyph icon={House} size="xs" tone="page" />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  home: {
    width: mapSize.home,
    height: mapSize.home,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: palette.page,
    backgroundColor: palette.text,
    boxShadow: shadow.low,
  },
}));
