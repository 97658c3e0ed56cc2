import { lazy } from 'react';

export const GroupsPage = lazy(async () => ({ default: (await import('./entry')).Page }));
