export { NewsScreen as default } from '@/domains/news/NewsScreen';
