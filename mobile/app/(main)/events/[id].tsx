export { EventScreen as default } from '@/domains/event/EventScreen';
