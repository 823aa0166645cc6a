export { ContactScreen as default } from '@/domains/contact/ContactScreen';
