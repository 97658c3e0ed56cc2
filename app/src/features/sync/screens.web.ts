import { lazy } from 'react';

export const BackupScreen = lazy(async () => ({ default: (await import('./lazy')).BackupScreen }));
export const SyncScreen = lazy(async () => ({ default: (await import('./lazy')).SyncScreen }));
