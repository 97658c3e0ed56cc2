export { ExportScreen as default } from '@/features/data/screens';
