export { StableItemScreen as default } from '@/features/stable/StableItemScreen';
