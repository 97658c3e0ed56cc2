import { lazyScreen } from '@/ui/lazyScreen';

export default lazyScreen(() => import('@/features/data/screens'), 'ExportScreen');
