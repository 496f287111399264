export { RideEditScreen as default } from '@/features/ride-detail/RideEditScreen';
