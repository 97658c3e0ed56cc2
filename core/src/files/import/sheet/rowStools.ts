import { partOfDayIn } from '../cells/clock';
import { meansNoStool, parseBristol, parseYesNo, readBristol } from '../cells/values';
import { whenAt, type When } from '../cells/when';
import { symptomNamed } from '../formats/symptoms';
import type { Row } from '../table';
import { cellOf, withRole } from './columns';
import type { Layout } from './layout';
import type { Kind } from './roles';
import type { RowTime } from './rowTimes';
import { typesIn } from './stoolColumns';

export interface RowStools {
  stools: { when: When; bristol: number | null }[];
  /** It says that there was none. */
  noStool: boolean;
  saysGas: boolean;
}

/** Throws where a type cannot be read. Stools that are only counted are not among these. */
export function stoolsOf(row: Row, sheet: Layout, time: RowTime, kind: Kind | undefined): RowStools {
  const found: RowStools = { stools: [], noStool: false, saysGas: kind === 'gas' };
  if (found.saysGas) return found;

  for (const column of sheet.types) {
    const cell = cellOf(row, column);
    if (!cell) continue;
    if (meansNoStool(cell)) found.noStool = true;
    else if (cell.length > 1 && symptomNamed(cell) === 'gas') found.saysGas = true;
    else {
      const own = time.ownClock(column) ?? (sheet.types.length > 1 && !time.clock && partOfDayIn(column.name));
      const when = own ? whenAt(time.date, own) : time.when;
      for (const type of typesIn(cell)) found.stools.push({ when, bristol: readBristol(type) });
    }
  }
  if (!sheet.types.length && !sheet.count) {
    const mark = cellOf(row, withRole(sheet.others, 'stool'));
    found.noStool = parseYesNo(mark) === false;
    if (mark ? !found.noStool : kind ? kind === 'stool' : sheet.areRowsStools)
      found.stools.push({ when: time.when, bristol: parseBristol(cellOf(row, withRole(sheet.others, 'subject'))) });
  }
  found.noStool &&= !found.stools.length;
  return found;
}
