import { lazyScreen } from '@/ui/lazyScreen';

export const SyncRoute = lazyScreen(() => import('./lazy'), 'SyncScreen');
export const BackupRoute = lazyScreen(() => import('./lazy'), 'BackupScreen');
