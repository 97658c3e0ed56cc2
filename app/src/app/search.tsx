export { SearchScreen as default } from '@/features/day/SearchScreen';
