export { InterviewScreen as default } from '@/domains/interview/InterviewScreen';
