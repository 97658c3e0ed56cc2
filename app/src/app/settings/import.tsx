export { ImportScreen as default } from '@/features/data/screens';
