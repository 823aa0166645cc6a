export { SavedEventsScreen as default } from '@/domains/event/SavedEventsScreen';
