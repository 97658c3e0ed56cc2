import { lazyScreen } from '@/ui/lazyScreen';

export default lazyScreen(() => import('@/features/foodTest/screens'), 'TestListScreen');
