export { DeleteAllScreen as default } from '@/features/settings/DeleteAllScreen';
