export { TestRoute as default } from '@/features/foodTest/screens';
