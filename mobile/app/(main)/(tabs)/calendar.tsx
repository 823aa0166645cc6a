export { CalendarScreen as default } from '@/domains/calendar/CalendarScreen';
