export { RootLayout as default } from '@/domains/shell/RootLayout';
