export { QuestionScreen as default } from '@/domains/question/QuestionScreen';
