import { dominantType } from '../../diary/bristol';
import { isConfirmedEmpty, type DayLog } from '../../diary/days';
import { hadBlood } from './marks';

/** What the calendar shows and says for a day. `kind` tells days without a type apart. */
export function tileOf(log: DayLog | undefined) {
  const stools = log?.stools ?? [];
  return {
    type: dominantType(stools.filter(({ assumed }) => !assumed)),
    kind: stools.length ? 'assumed' : log && isConfirmedEmpty(log) ? 'none' : 'unlogged',
    count: stools.length,
    hasGas: Boolean(log?.gas.length),
    hasBlood: Boolean(log && hadBlood(log)),
  } as const;
}
