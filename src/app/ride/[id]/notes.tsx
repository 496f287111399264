export { RideNotesScreen as default } from '@/features/ride-detail/diary/RideNotesScreen';
