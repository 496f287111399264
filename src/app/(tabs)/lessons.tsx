export { LessonsScreen as default } from '@/features/lessons/LessonsScreen';
