export { GpxImportScreen as default } from '@/features/gpx-import/GpxImportScreen';
