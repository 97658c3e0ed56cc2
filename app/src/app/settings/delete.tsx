export { DeleteAllScreen as default } from '@/features/deleteAll/DeleteAllScreen';
