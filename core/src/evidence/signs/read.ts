import type { Job } from '../../job';
import type { Series } from '../model/series';
import type { Study } from '../study';
import { SIGNS } from './signs';
import type { Timelines } from './sources';
import { symptomSigns } from './symptoms';

/** With fewer readings than this a sign says nothing. */
const FEWEST = 5;

/** The signs that this diary has. Someone who never marks one tells us nothing by not marking it. */
export function* readSigns(study: Study): Job<Series[]> {
  const timelines: Timelines = new Map();
  const found: Series[] = [];
  const signs = [...SIGNS, ...symptomSigns(study)];
  for (const [index, { read, ...sign }] of signs.entries()) {
    yield index / signs.length;
    const series = { sign, ...read(study, timelines) };
    const known = series.values.filter((value) => value !== null);
    if (known.length >= FEWEST && (sign.spread || known.some(Boolean))) found.push(series);
  }
  return found;
}
