export { ChipsScreen as default } from '@/features/food/ChipsScreen';
