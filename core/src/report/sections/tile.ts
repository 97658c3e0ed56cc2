import { t } from '@lingui/core/macro';
import { dominantType } from '../../diary/bristol';
import type { DayLog } from '../../diary/days';
import { gradeOf } from '../../diary/strength';
import { isFelt, rankOf, worstOn } from '../../diary/worst';
import type { DayState } from '../../figures/knownDays';
import { hadBlood } from '../../figures/signs';
import type { Day } from '../../time/day';
import type { Report } from '../gather';

export type TileKind = DayState | 'unlogged';

/** For a day, or a bar, that shows no type. */
export const kindWords = (): Record<TileKind, string> => ({
  stools: t`type not seen`,
  noStool: t`no stool`,
  unknown: t`logged, stools not known`,
  unlogged: t`not logged`,
});

/** What the calendar shows and says for a day. */
export function tileOf({ summary }: Report, day: Day, log: DayLog | undefined) {
  const stools = log?.stools ?? [];
  const worst = log && worstOn(log);
  return {
    day,
    type: dominantType(stools.filter(({ assumed }) => !assumed)),
    kind: summary.days.states[day] ?? 'unlogged',
    count: stools.length,
    hasGas: Boolean(log?.gas.length),
    hasBlood: Boolean(log && hadBlood(log)),
    worst: isFelt(worst) ? { ...worst, grade: gradeOf(rankOf(worst.strength)) } : null,
  } as const;
}

export type Tile = ReturnType<typeof tileOf>;
