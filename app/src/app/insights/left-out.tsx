export { LeftOutScreen as default } from '@/features/insights/LeftOutScreen';
