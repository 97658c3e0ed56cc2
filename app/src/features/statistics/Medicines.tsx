import { sumOf } from '@gut-diary/core/figures/finding';
import type { MedicineUse } from '@gut-diary/core/figures/medicines';
import { plural, t } from '@lingui/core/macro';
import { Section } from '@/ui/Card';
import type { MonthPair } from './pair';
import { statusCell, Table, type Cell } from './Table';

/** A dose that is taken up again after a change shares its row. */
const rowOf = ({ treatmentId, dose, course }: MedicineUse) => [treatmentId, dose, course !== null].join();

function cellOf(uses: MedicineUse[], isDaily: boolean): Cell {
  // A course has dates, while doses may have been taken before they were logged.
  if (!uses.length) return statusCell(isDaily ? 'none' : 'notLogged');
  const [days, doses] = [sumOf(uses, (use) => use.days), sumOf(uses, (use) => use.doses)];
  return isDaily
    ? { figure: t`Daily`, detail: plural(days, { one: 'for # day', other: 'for # days' }) }
    : {
        figure: plural(doses, { one: '# dose', other: '# doses' }),
        detail: plural(days, { one: 'on # day', other: 'on # days' }),
      };
}

export function Medicines({ pair }: { pair: MonthPair }) {
  const taken = new Map(pair.flatMap(({ medicines }) => medicines).map((use) => [rowOf(use), use]));
  const rows = [...taken]
    .sort(([, a], [, b]) => a.medicine.name.localeCompare(b.medicine.name))
    .map(([row, { medicine, dose, course }]) => ({
      label: dose ? `${medicine.name}, ${dose}` : medicine.name,
      cells: pair.map(({ medicines }) =>
        cellOf(
          medicines.filter((use) => rowOf(use) === row),
          course !== null,
        ),
      ),
    }));
  return rows.length ? (
    <Section title={t`Medicines`}>
      <Table pair={pair} rows={rows} />
    </Section>
  ) : null;
}
