export { BrowserScreen as default } from '@/domains/browser/BrowserScreen';
