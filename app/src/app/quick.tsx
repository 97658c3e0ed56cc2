export { QuickScreen as default } from '@/features/shortcuts/QuickScreen';
