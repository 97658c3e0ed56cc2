import { lazy } from 'react';

export const PrivacyPolicyScreen = lazy(async () => ({ default: (await import('./lazy')).PrivacyPolicyScreen }));
export const SourcesScreen = lazy(async () => ({ default: (await import('./lazy')).SourcesScreen }));
export const TermsScreen = lazy(async () => ({ default: (await import('./lazy')).TermsScreen }));
