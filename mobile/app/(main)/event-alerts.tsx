export { EventAlertsScreen as default } from '@/domains/event/EventAlertsScreen';
