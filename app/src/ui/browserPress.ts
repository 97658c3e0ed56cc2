import type { KeyboardEvent, MouseEvent, PointerEvent } from 'react';
import type { Role } from 'react-native';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** The keys that a browser leaves to the page: Space on what is not a button, and arrows among radios or tabs. */
function followKey(event: KeyboardEvent<HTMLElement>, role: Role | undefined, press: () => void): void {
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
}

const DRAG_POINTS = 10;

let mouseDownAtX: number | null = null;

/** What a `Pressable` lacks in a browser. */
export const browserPress = (role: Role, press: () => void): object => ({
  onKeyDown: (event: KeyboardEvent<HTMLElement>) => followKey(event, role, press),
  onPointerDown: ({ pointerType, pageX }: PointerEvent) => (mouseDownAtX = pointerType === 'mouse' ? pageX : null),
});

/** A swipe made with a mouse ends in a click on the control where it began. */
export function endsSwipe(event: unknown): boolean {
  const { detail, pageX } = event as MouseEvent;
  return detail > 0 && mouseDownAtX !== null && Math.abs(pageX - mouseDownAtX) > DRAG_POINTS;
}
