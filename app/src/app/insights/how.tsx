export { HowScreen as default } from '@/features/insights/HowScreen';
