export { CompareScreen as default } from '@/domains/compare/CompareScreen';
