export { StableListScreen as default } from '@/features/stable/StableListScreen';
