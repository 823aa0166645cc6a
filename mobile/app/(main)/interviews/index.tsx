export { InterviewsScreen as default } from '@/domains/interview/InterviewsScreen';
