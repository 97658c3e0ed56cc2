import type { Effect } from '../../treatments/effect';

/** `perhaps`: things eased, but the diary cannot tell that from the usual ups and downs. `unknown`: it says nothing. */
export type Help = 'helped' | 'perhaps' | 'notHelped' | 'unknown';

/** Whether the restriction is worth going on from. */
export function helpOf({ answer, signs }: Effect): Help {
  if (answer === 'better') return 'helped';
  if (answer === 'worse' || answer === 'noTrouble') return 'notHelped';
  if (answer === 'mixed') return 'perhaps';
  if (answer !== 'usual' && answer !== 'shortHistory') return 'unknown';
  return signs.filter(({ hasEased }) => hasEased).length > signs.length / 2 ? 'perhaps' : 'notHelped';
}
