export { BeforeScreen as default } from '@/features/day/BeforeScreen';
