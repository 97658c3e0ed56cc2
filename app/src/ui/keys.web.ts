import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** The keys that react-native-web leaves out: Space on what is not a button, and arrows among radios or tabs. */
export const keysFor = (role: Role, press: () => void): object => ({
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key === ' ' && role !== 'button') {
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
  },
});
