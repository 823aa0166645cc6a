import type { AlertTopic, Outlook } from '@kayoeru/contract/outlook';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Armchair from 'lucide-react-native/icons/armchair';
import BellOff from 'lucide-react-native/icons/bell-off';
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

export const OUTLOOK_LOOKS: Record<Outlook['next'], Look> = {
  seat: TOPIC_LOOKS.notifySeats,
  seat_if_full: TOPIC_LOOKS.notifySeats,
  reminder: TOPIC_LOOKS.notifyBooking,
  reminder_once_dated: TOPIC_LOOKS.notifyBooking,
  changes: TOPIC_LOOKS.notifyChanges,
  nothing: { icon: BellOff, tint: 'grey' },
};
