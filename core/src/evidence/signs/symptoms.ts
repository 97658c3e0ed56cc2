import type { DayLog } from '../../diary/days';
import { symptomKey, type Symptom } from '../../diary/records/symptom';
import type { Sign } from '../model/series';
import type { Study } from '../study';
import { counted, graded, type Source } from './sources';

/** More would slow the analysis, so the rarest are left out. */
const MOST_SYMPTOMS = 6;
const FEWEST_TIMES = 3;

/** How a symptom goes with the parts of a typical reaction. Any other can only move alone. */
const GOES_WITH = new Map<string, Sign['with']>([
  ['bloating', { gas: 0.65 }],
  ['pain', { pain: 0.65 }],
  ['nausea', { pain: 0.3 }],
]);

/** One function for all, so that their strengths share a timeline. */
const allSymptoms = (log: DayLog) => log.symptoms;

/** Each timed symptom is two signs: how often it comes, and how strong it is when it does. */
export function symptomSigns({ days, isPlanned }: Study): (Sign & { read: Source })[] {
  const times = new Map<string, number>();
  for (const { name } of days.flatMap(allSymptoms)) times.set(symptomKey(name), (times.get(symptomKey(name)) ?? 0) + 1);
  const first = days.find(({ symptoms }) => isPlanned || symptoms.length)?.day ?? '';
  const common = [...times].filter(([, count]) => count >= FEWEST_TIMES).sort((a, b) => b[1] - a[1]);

  return common.slice(0, MOST_SYMPTOMS).flatMap(([key]) => {
    const isIt = ({ name }: Symptom) => symptomKey(name) === key;
    const own = (log: DayLog) => log.symptoms.filter(isIt);
    const inCheckIn = ({ checkIn }: DayLog) =>
      (key === 'pain' || key === 'bloating' || key === 'nausea') && Boolean(checkIn?.[key]);
    // None logged means none felt, but not before symptoms were ever timed, nor where the check-in says otherwise.
    const isKnown = (log: DayLog) => log.day >= first && (own(log).length > 0 || !inCheckIn(log));
    const strength = graded(allSymptoms, (symptom) => (isIt(symptom) ? symptom.severity : null));
    return [
      { rise: `felt:${key}`, read: counted(own, isKnown), with: GOES_WITH.get(key) },
      { rise: `worse:${key}`, read: strength, spread: 1.8, cut: 5, with: GOES_WITH.get(key) },
    ];
  });
}
