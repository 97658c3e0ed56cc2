import type { ComponentProps } from 'react';
import { lazyScreen } from '@/ui/lazyScreen';
import type { Paywall } from './Paywall';

export const LazyPaywall = lazyScreen<'Paywall', ComponentProps<typeof Paywall>>(() => import('./Paywall'), 'Paywall');
