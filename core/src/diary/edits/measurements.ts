// From what is typed for a measurement to its amount.
import { formatMeasured } from '../../text/format';
import { currentVoice } from '../../text/i18n';
import { knownUnit, measureLabel, POUNDS_A_STONE, STONE, stonesAndPounds, unitSymbols, valueIn } from '../measures';
import {
  BUILT_IN_MEASURES,
  isBuiltInMeasure,
  measureKey,
  VALUE_LIMIT,
  type Amount,
  type BuiltInMeasure,
  type Measurement,
} from '../records/measurement';

/** Far wider than health: only a slip of the thumb or the wrong unit falls outside. */
const POSSIBLE: Record<BuiltInMeasure, [unit: string, least: number, most: number]> = {
  weight: ['kg', 2, 400],
  temperature: ['°C', 30, 45],
  calprotectin: ['µg/g', 0, 100_000],
  crp: ['mg/L', 0, 1000],
};

/** "1,800" or "1.800" */
const MAY_BE_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;

const withoutBound = (text: string) => text.replace(/^\s*[<>≤≥]=?/, '').trim();

/** A number with either decimal mark, after "<" or ">" where a laboratory gave only a limit. */
export function parseReading(name: string, text: string): Omit<Amount, 'unit'> | null {
  const bound = /^\s*[<≤]/.test(text) ? '<' : /^\s*[>≥]/.test(text) ? '>' : null;
  const digits = withoutBound(text);
  // Calprotectin runs into thousands, and is never given to three decimals.
  const isGrouped = measureKey(name) === 'calprotectin' && MAY_BE_THOUSANDS.test(digits);
  const number = digits.replace(/[.,]/, isGrouped ? '' : '.').replace('−', '-');
  return /^-?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(number) ? { value: Number(number), bound } : null;
}

/** A laboratory may give only a limit. Scales and thermometers do not. */
export const takesBound = (name: string): boolean => name !== 'weight' && name !== 'temperature';

export const isInStones = (name: string, unit: string): boolean => name === 'weight' && unit === STONE;

export interface Typed extends Pick<Measurement, 'name' | 'unit' | 'bound'> {
  number: string;
  /** Beside stones. */
  pounds: string;
}

export type AmountProblem = 'empty' | 'notNumber' | 'ambiguous' | 'pounds' | 'impossible';

export function amountTyped({ name, unit, bound, number, pounds }: Typed): Amount | AmountProblem {
  const text = number.trim();
  if (!text) return 'empty';
  const bare = unit && text.toLowerCase().endsWith(unit.toLowerCase()) ? text.slice(0, -unit.length) : text;
  const reading = parseReading(name, bare);
  if (!reading || (reading.bound && !takesBound(name))) return 'notNumber';
  const mark = MAY_BE_THOUSANDS.exec(withoutBound(bare))?.[1];
  if (mark && !isBuiltInMeasure(name) && !formatMeasured(0.5).includes(mark)) return 'ambiguous';

  let { value } = reading;
  if (isInStones(name, unit) && pounds.trim()) {
    const extra = parseReading(name, pounds);
    if (!extra || extra.bound || extra.value < 0 || extra.value >= POUNDS_A_STONE) return 'pounds';
    value += extra.value / POUNDS_A_STONE;
  }
  const [base, least, most] = isBuiltInMeasure(name) ? POSSIBLE[name] : [unit, -VALUE_LIMIT, VALUE_LIMIT];
  const size = valueIn(base, { name, value, unit }) ?? value;
  if (size < least || size > most) return 'impossible';
  return { value, unit, bound: takesBound(name) ? (reading.bound ?? bound) : null };
}

/** A stored measurement as its fields show it. */
export function asTyped({ name, value, bound, ...measurement }: Measurement): Typed {
  const unit = knownUnit({ name, unit: measurement.unit }) ?? measurement.unit;
  const [whole, pounds] = isInStones(name, unit) ? stonesAndPounds(value) : [value, 0];
  return { name, unit, bound, number: formatMeasured(whole), pounds: pounds ? formatMeasured(pounds) : '' };
}

/** The built-in measures, then the user's own. Takes the latest of each. */
export const offeredMeasures = (latest: readonly Measurement[]): string[] => [
  ...new Set([...BUILT_IN_MEASURES, ...latest.map(({ name }) => name).reverse()]),
];

/** The known measure that the user has typed, in their language, or else their word. */
export const measureTyped = (typed: string, known: readonly string[]): string =>
  known.find((name) => [name, measureLabel(name)].some((word) => measureKey(word) === measureKey(typed))) ??
  typed.trim();

/** The one last used, or else the region's. */
export function usualUnit(name: string, latest: readonly Measurement[]): string {
  const last = latest.find((measurement) => measurement.name === name);
  if (!isBuiltInMeasure(name)) return last?.unit ?? '';
  const symbols = unitSymbols(name);
  const american = /-US\b/.test(currentVoice().locale) ? symbols.find((unit) => ['lb', '°F'].includes(unit)) : null;
  return (last && knownUnit(last)) ?? american ?? symbols[0] ?? '';
}
