export { SchoolScreen as default } from '@/domains/school/SchoolScreen';
