export { ImportRoute as default } from '@/features/data/routes';
