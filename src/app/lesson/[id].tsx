export { LessonFormScreen as default } from '@/features/lessons/LessonFormScreen';
