export { TestListScreen as default } from '@/features/foodTest/TestListScreen';
