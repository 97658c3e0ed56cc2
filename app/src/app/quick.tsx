import { lazyScreen } from '@/ui/lazyScreen';

export default lazyScreen(() => import('@/features/shortcuts/QuickScreen'), 'QuickScreen');
