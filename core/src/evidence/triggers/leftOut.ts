import { answerCheckIn } from '../../diary/edits/checkIn';
import type { CheckIn } from '../../diary/records/checkIn';
import type { Writer } from '../../diary/store/writer';
import { addDays, daysIn, type DayRange } from '../../time/day';

export type LeftOutReason = NonNullable<CheckIn['leftOut']>;

export interface LeftOutRun extends DayRange {
  reason: LeftOutReason;
}

/** Neighbouring days left out for the same reason, the latest run first. Takes check-ins in order. */
export function leftOutRuns(checkIns: readonly CheckIn[]): LeftOutRun[] {
  const runs: LeftOutRun[] = [];
  for (const { day, leftOut: reason } of checkIns) {
    const [last] = runs;
    if (last?.reason === reason && addDays(last.to, 1) === day) last.to = day;
    else if (reason) runs.unshift({ from: day, to: day, reason });
  }
  return runs;
}

/** Leaves days out of the analysis, or with null puts them back. The rest of each check-in stays. */
export async function setLeftOut(writer: Writer, range: DayRange, leftOut: LeftOutReason | null): Promise<void> {
  for (const day of daysIn(range)) await answerCheckIn(writer, day, { leftOut });
}
