export { CreditsScreen as default } from '@/domains/settings/CreditsScreen';
