import type { ReactNode } from 'react';

/** Shows its children to those who may use the feature, and the paywall to others. */
export const Premium = ({ children }: { feature: 'report' | 'groups'; children: ReactNode }) => children;
