export { HorseSpeedsScreen as default } from '@/features/horse/HorseSpeedsScreen';
