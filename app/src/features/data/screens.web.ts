import { lazy } from 'react';

export const ExportScreen = lazy(async () => ({ default: (await import('./lazy')).ExportScreen }));
export const ImportScreen = lazy(async () => ({ default: (await import('./lazy')).ImportScreen }));
