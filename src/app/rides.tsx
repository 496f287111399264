export { RideSearchScreen as default } from '@/features/rides/RideSearchScreen';
