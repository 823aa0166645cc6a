export { redirectSystemPath } from '@/domains/auth/google-redirect';
