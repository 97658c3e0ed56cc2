import { lazyScreen } from '@/ui/lazyScreen';

export default lazyScreen(() => import('@/features/food/ChipsScreen'), 'ChipsScreen');
