import { observedBristol, observedGasIntensity } from '../../diary/bristol';
import { countsForRates, isConfirmedEmpty, passings, type DayLog } from '../../diary/days';
import type { DetailFlag, GutEvent } from '../../diary/records/event';
import type { Sign } from '../model/series';
import { counted, daily, graded, type Source } from './sources';

const stools = (log: DayLog) => log.stools;
const gas = (log: DayLog) => log.gas;
const strongGas = (log: DayLog) => log.gas.filter((event) => observedGasIntensity(event) === 3);
const bleeding = (log: DayLog) => passings(log).filter(({ kind, blood, black }) => kind === 'blood' || blood || black);

const marked = (flag: DetailFlag | 'pain' | 'urgency') => (event: GutEvent) =>
  event.assumed ? null : Number(event[flag]);
const wentWithout = (log: DayLog) => (log.stools.length ? 0 : isConfirmedEmpty(log) ? 1 : null);
const answer = (question: 'pain' | 'bloating' | 'nausea') => (log: DayLog) => log.checkIn?.[question] ?? null;

/** Everything that a food might change, timed symptoms apart. A new sign needs a row here, and its words in words.ts. */
// prettier-ignore
const TABLE = [
  { rise: 'looser', fall: 'harder', read: graded(stools, observedBristol), spread: 1, cut: 5, lowCut: 2, with: { stool: 1 } },
  { rise: 'moreStools', fall: 'fewerStools', read: counted(stools, countsForRates), with: { stool: 0.3, urge: 0.6 } },
  { rise: 'noStool', read: daily(wentWithout), with: { stool: -0.2 } },
  { rise: 'urgency', read: graded(stools, marked('urgency')), with: { urge: 0.6 } },
  { rise: 'stoolPain', read: graded(stools, marked('pain')), with: { pain: 0.7 } },
  { rise: 'straining', read: graded(stools, marked('straining')) },
  { rise: 'incomplete', read: graded(stools, marked('incomplete')) },
  { rise: 'mucus', read: graded(stools, marked('mucus')) },
  { rise: 'accident', read: graded(stools, marked('accident')) },
  { rise: 'moreGas', read: counted(gas, countsForRates), with: { gas: 0.6 } },
  { rise: 'strongGas', read: counted(strongGas, countsForRates) },
  { rise: 'strongerGas', read: graded(gas, observedGasIntensity), spread: 0.7, cut: 2, with: { gas: 0.7 } },
  { rise: 'gasPain', read: graded(gas, marked('pain')), with: { pain: 0.7 } },
  { rise: 'pain', read: daily(answer('pain')), spread: 1.8, cut: 4, with: { pain: 1 } },
  { rise: 'bloating', read: daily(answer('bloating')), spread: 0.8, cut: 2, with: { gas: 1 } },
  { rise: 'nausea', read: daily(answer('nausea')), spread: 0.8, cut: 1, with: { pain: 0.3 } },
  { rise: 'blood', read: counted(bleeding, countsForRates), isWarning: true },
] as const satisfies (Sign<string> & { read: Source })[];

type Row = (typeof TABLE)[number];

/** A sign moving in one direction. */
export type Change = FixedChange | SymptomChange;
export type FixedChange = Row['rise'] | Extract<Row, { fall: string }>['fall'];

/** A timed symptom coming more often, or more strongly. The rest is its `symptomKey`. */
export type SymptomChange = `${'felt' | 'worse'}:${string}`;

export const SIGNS: readonly (Sign & { read: Source })[] = TABLE;

/** Whether the day's check-in says how the gut was. */
export const hasAnswers = (log: DayLog): boolean =>
  isConfirmedEmpty(log) || (log.checkIn?.pain ?? log.checkIn?.bloating ?? log.checkIn?.nausea ?? null) !== null;
