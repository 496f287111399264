export { RideDetailScreen as default } from '@/features/ride-detail/RideDetailScreen';
