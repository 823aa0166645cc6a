import type { NotificationKind } from '@kayoeru/contract/notification';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type Look, TOPIC_LOOKS } from '../event/topic-looks';

export const KIND_LOOKS: Record<NotificationKind, Look> = {
  seat_opened: TOPIC_LOOKS.notifySeats,
  booking_today: TOPIC_LOOKS.notifyBooking,
  booking_soon: TOPIC_LOOKS.notifyBooking,
  event_changed: TOPIC_LOOKS.notifyChanges,
  event_added: { icon: CalendarPlus, tint: 'violet' },
  digest: { icon: Newspaper, tint: 'cyan' },
  answer: { icon: MessagesSquare, tint: 'green' },
};
