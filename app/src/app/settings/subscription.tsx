import { lazyScreen } from '@/ui/lazyScreen';

export default lazyScreen(() => import('@/features/premium/SubscriptionScreen'), 'SubscriptionScreen');
