import { lazyScreen } from '@/ui/lazyScreen';

// Both screens come from one module, or the parsers that they share would load with the first screen.
export const ImportRoute = lazyScreen(() => import('./screens'), 'ImportScreen');
export const ExportRoute = lazyScreen(() => import('./screens'), 'ExportScreen');
