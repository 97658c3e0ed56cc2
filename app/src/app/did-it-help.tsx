export { EffectsScreen as default } from '@/features/medicines/EffectsScreen';
