export { MemoScreen as default } from '@/domains/favorite/MemoScreen';
