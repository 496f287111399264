export { RideSummaryScreen as default } from '@/features/ride-detail/diary/RideSummaryScreen';
