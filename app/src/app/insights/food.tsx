export { FoodScreen as default } from '@/features/insights/FoodScreen';
