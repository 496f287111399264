export { NewPastRideScreen as default } from '@/features/past-ride/NewPastRideScreen';
