export { HorseScreen as default } from '@/features/horse/HorseScreen';
