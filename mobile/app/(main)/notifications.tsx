export { NotificationsScreen as default } from '@/domains/notification/NotificationsScreen';
