export { GaitEditorScreen as default } from '@/features/gait-editor/GaitEditorScreen';
