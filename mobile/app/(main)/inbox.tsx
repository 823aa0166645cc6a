export { InboxScreen as default } from '@/domains/question/InboxScreen';
