// The built-in measures' units, and how a measurement is written.
import { t } from '@lingui/core/macro';
import { capitalised } from '../text/capitalised';
import { formatMeasured, formatNumber } from '../text/format';
import { isBuiltInMeasure, type Amount, type BuiltInMeasure, type Measurement } from './records/measurement';

interface Unit {
  symbol: string;
  /** As people and laboratories also write it, in lower case. */
  spellings: string[];
  /** A value less `zero`, times `size`, is that value in the measure's first unit. */
  size: number;
  zero?: number;
}

export const STONE = 'st';
export const POUNDS_A_STONE = 14;
const POUND_KG = 0.45359237;

const UNITS: Record<BuiltInMeasure, [Unit, ...Unit[]]> = {
  weight: [
    { symbol: 'kg', spellings: ['kgs'], size: 1 },
    { symbol: 'lb', spellings: ['lbs'], size: POUND_KG },
    { symbol: STONE, spellings: ['stone'], size: POUNDS_A_STONE * POUND_KG },
  ],
  temperature: [
    { symbol: '°C', spellings: ['c'], size: 1 },
    { symbol: '°F', spellings: ['f'], size: 5 / 9, zero: 32 },
  ],
  calprotectin: [{ symbol: 'µg/g', spellings: ['μg/g', 'ug/g', 'mcg/g', 'mg/kg'], size: 1 }],
  crp: [
    { symbol: 'mg/L', spellings: [], size: 1 },
    { symbol: 'mg/dL', spellings: [], size: 10 },
  ],
};

const unitsOf = (name: string): Unit[] => (isBuiltInMeasure(name) ? UNITS[name] : []);

/** None for a measure of the user's own, whose unit is free text. */
export const unitSymbols = (name: string): string[] => unitsOf(name).map(({ symbol }) => symbol);

function unitNamed(name: string, unit: string): Unit | undefined {
  const written = unit.toLowerCase();
  return unitsOf(name).find(({ symbol, spellings }) => symbol.toLowerCase() === written || spellings.includes(written));
}

type Measured = Pick<Measurement, 'name' | 'value' | 'unit'>;

/** The usual symbol for the unit, or null where it is none of the measure's own. */
export const knownUnit = ({ name, unit }: Omit<Measured, 'value'>): string | null =>
  unitNamed(name, unit)?.symbol ?? null;

/** Null where either unit is none of the measure's own. */
export function valueIn(symbol: string, { name, value, unit }: Measured): number | null {
  const [from, to] = [unitNamed(name, unit), unitNamed(name, symbol)];
  if (!from || !to) return null;
  return from === to ? value : ((value - (from.zero ?? 0)) * from.size) / to.size + (to.zero ?? 0);
}

/** For showing beside readings in another unit. A conversion is rounded, so that it looks no more exact than it is. */
export function amountIn(unit: string, measurement: Measurement): Amount {
  const value = valueIn(unit, measurement) ?? measurement.value;
  const isRounded = value !== measurement.value && unit !== STONE;
  const shown = isRounded ? Number(value.toFixed(measurement.name === 'crp' ? 2 : 1)) : value;
  return { value: shown, bound: measurement.bound, unit };
}

/** To a tenth of a pound. */
export function stonesAndPounds(value: number): [stones: number, pounds: number] {
  const tenths = Math.round(value * POUNDS_A_STONE * 10);
  return [Math.floor(tenths / (POUNDS_A_STONE * 10)), (tenths % (POUNDS_A_STONE * 10)) / 10];
}

export function measureLabel(name: string): string {
  if (!isBuiltInMeasure(name)) return name === name.toLowerCase() ? capitalised(name) : name;
  return {
    weight: t({ message: 'Weight', context: 'of the body' }),
    temperature: t({ message: 'Temperature', context: 'of the body' }),
    calprotectin: t`Calprotectin`,
    crp: t({ message: 'CRP', comment: 'C-reactive protein, a blood test' }),
  }[name];
}

/** 68.4 kg, 10 st 11 lb or <50 µg/g */
export function amountText({ value, bound, unit }: Amount): string {
  if (unit !== STONE || value < 0) return `${bound ?? ''}${formatMeasured(value)}${unit && `\u00A0${unit}`}`;
  const [stones, pounds] = stonesAndPounds(value);
  const parts = [stones > 0 && `${stones}\u00A0st`, (pounds > 0 || !stones) && `${formatNumber(pounds)}\u00A0lb`];
  return `${bound ?? ''}${parts.filter(Boolean).join('\u00A0')}`;
}
