import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RoundButton } from '@/components';
import { themedStyles } from '@/core/theme/theme';
import { corner, shadow } from '@/tokens';
import { useMapText } from './texts';

interface Props {
  onZoom: (factor: number) => void;
  onShowAll: () => void;
}

export function ZoomButtons({ onZoom, onShowAll }: Props): ReactNode {
  const styles = useStyles();
  const t = useMapText();
  return (
    <View style={styles.buttons}>
      <RoundButton bare icon={Plus} label={t('zoomIn')} onPress={() => onZoom(2)} />
      <RoundButton bare icon={Minus} label={t('zoomOut')} onPress={() => onZoom(1 / 2)} />
      <RoundButton bare icon={Scan} label={t('showAll')} onPress={onShowAll} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  buttons: {
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
    boxShadow: shadow.floating,
  },
}));
