export { GaitSpeedsScreen as default } from '@/features/settings/GaitSpeedsScreen';
