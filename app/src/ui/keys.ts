import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** The keys that a browser leaves to the page: Space and Enter on what is not a button, and arrows among radios or tabs. */
export function followKey(event: KeyboardEvent<HTMLElement>, role: Role | undefined, press: () => void): void {
  if ((event.key === ' ' || event.key === 'Enter') && role !== 'button') {
    event.preventDefault();
    if (!event.repeat) press();
  }
  const step = STEPS[event.key];
  if (!step || event.altKey || event.metaKey || (role !== 'radio' && role !== 'tab')) return;
  event.preventDefault();
  // Only the focus moves, since choosing can save or close a sheet.
  const group = event.currentTarget.closest('[role=radiogroup], [role=tablist]');
  const options = [...(group?.querySelectorAll<HTMLElement>(`[role=${role}]`) ?? [])];
  options.at((options.indexOf(event.currentTarget) + step) % options.length)?.focus();
}
