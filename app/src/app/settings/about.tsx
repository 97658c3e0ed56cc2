export { AboutMeScreen as default } from '@/features/aboutMe/AboutMeScreen';
