import { lazyScreen } from '@/ui/lazyScreen';

export default lazyScreen(() => import('@/features/insights/screens'), 'HowScreen');
