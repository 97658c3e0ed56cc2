import { lazy, type ComponentType } from 'react';
import type * as screens from './screens';

export const later = (name: keyof typeof screens) =>
  lazy(async () => ({ default: (await import('./screens'))[name] as ComponentType }));
