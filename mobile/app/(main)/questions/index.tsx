export { QuestionsScreen as default } from '@/domains/question/QuestionsScreen';
