import type { AlertTopic } from '@kayoeru/contract/outlook';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Armchair from 'lucide-react-native/icons/armchair';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { Icon } from '@/components';
import type { TintName } from '@/tokens';

export interface Look {
  icon: Icon;
  tint: TintName;
}

export const TOPIC_LOOKS: Record<AlertTopic, Look> = {
  notifySeats: { icon: Armchair, tint: 'green' },
  notifyBooking: { icon: AlarmClock, tint: 'blue' },
  notifyChanges: { icon: PenLine, tint: 'amber' },
};
