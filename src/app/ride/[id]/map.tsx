export { RideMapScreen as default } from '@/features/ride-detail/RideMapScreen';
