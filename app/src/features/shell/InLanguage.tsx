import { Fragment, type ReactNode } from 'react';
import { useLanguage } from '@/state/language';

/** Mounts its children anew when the language changes, since components remember the text that they have made. */
export function InLanguage({ children }: { children: ReactNode }) {
  return <Fragment key={useLanguage(({ spoken }) => spoken)}>{children}</Fragment>;
}
