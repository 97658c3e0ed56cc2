import { isConfirmedEmpty, type DayLog } from '../../diary/days';
import { hasIbd, type Diagnosis } from '../../diary/records/settings';
import type { Symptom } from '../../diary/records/symptom';
import { isSevere } from '../../diary/strength';
import { worstOn } from '../../diary/worst';
import { addDays, type Day } from '../../time/day';
import { DAY_MS } from '../../time/moment';
import { runEndingOn } from '../runs';
import type { Occurrence, VomitingReason } from './signs';

/** Advice for today is no use for what passed longer ago. */
const RECENT_MS = 2 * DAY_MS;

const LEAST = { times: 3, days: 3, emptyDays: 2 };

const named = ({ symptoms }: DayLog, wanted: string) => symptoms.filter(({ name }) => name === wanted);

const isRecent = ({ at }: Symptom, now: number) => now - at <= RECENT_MS;

export const severePain = (logs: readonly DayLog[], today: Day, now: number): Occurrence[] =>
  logs.flatMap((log) => {
    const { day, checkIn } = log;
    const timed = named(log, 'pain').filter((pain) => isRecent(pain, now));
    const answered = checkIn && day >= addDays(today, -1) ? [{ id: checkIn.id, at: now, severity: checkIn.pain }] : [];
    return [...answered, ...timed].flatMap(({ id, at, severity: strength }): Occurrence | [] =>
      isSevere(strength) ? { seen: { sign: 'severePain', day, strength }, id, at, grade: strength } : [],
    );
  });

/** Once any of it needs advice today, the milder card would only contradict that. */
export function vomiting(logs: readonly DayLog[], diagnoses: readonly Diagnosis[], now: number): Occurrence[] {
  const all = logs.flatMap((log) => named(log, 'vomiting'));

  function reasonFor({ at, severity }: Symptom, log: DayLog): VomitingReason | null {
    const { day, stools } = log;
    const emptyDays = [day, addDays(day, -1)].map((last) => runEndingOn(logs, last, isConfirmedEmpty).length);
    if (!stools.length && Math.max(...emptyDays) >= LEAST.emptyDays) return 'noStool';
    if (isSevere(worstOn(log, 'pain')?.strength)) return 'pain';
    if (runEndingOn(logs, day, (each) => named(each, 'vomiting').length > 0).length >= LEAST.days) return 'days';
    if (all.filter((other) => other.at <= at && at - other.at <= DAY_MS).length >= LEAST.times) return 'often';
    if (isSevere(severity)) return 'severe';
    return hasIbd(diagnoses) ? 'ibd' : null;
  }

  const found = logs.flatMap((log) =>
    named(log, 'vomiting')
      .filter((symptom) => isRecent(symptom, now))
      .map((symptom): Occurrence => {
        const [{ day }, { id, at }, reason] = [log, symptom, reasonFor(symptom, log)];
        return { seen: reason ? { sign: 'badVomiting', day, reason } : { sign: 'vomiting', day }, id, at, grade: 1 };
      }),
  );
  const bad = found.filter(({ seen }) => seen.sign === 'badVomiting');
  return bad.length ? bad : found;
}
