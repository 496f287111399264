export { EditPastRideScreen as default } from '@/features/past-ride/EditPastRideScreen';
