export { ExportRoute as default } from '@/features/data/routes';
