import { lazyScreen } from '@/ui/lazyScreen';

export default lazyScreen(() => import('@/features/medicines/MedicinesScreen'), 'MedicinesScreen');
