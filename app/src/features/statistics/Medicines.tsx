import { sumOf } from '@gut-diary/core/figures/finding';
import type { MedicineUse } from '@gut-diary/core/figures/medicines';
import { intervalText } from '@gut-diary/core/figures/messages';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { plural, t } from '@lingui/core/macro';
import { Section } from '@/ui/Card';
import type { MonthPair } from './pair';
import { statusCell, Table, type Cell } from './Table';

/** A dose that is taken up again after a change shares its row. */
const rowOf = ({ treatmentId, dose, course, medicine }: MedicineUse) =>
  [treatmentId, dose, course && medicine.everyDays].join();

const startOf = ({ medicine }: MedicineUse) => medicine.startDay ?? '';

function cellOf(uses: MedicineUse[], isScheduled: boolean): Cell {
  // A course has dates, while doses may have been taken before they were logged.
  if (!uses.length) return statusCell(isScheduled ? 'none' : 'notLogged');
  const [days, doses] = [sumOf(uses, (use) => use.days), sumOf(uses, (use) => use.doses)];
  const [due, missed] = [sumOf(uses, (use) => use.due.length), sumOf(uses, (use) => use.missed.length)];
  if (!isScheduled)
    return {
      figure: plural(doses, { one: '# dose', other: '# doses' }),
      detail: plural(days, { one: 'on # day', other: 'on # days' }),
    };
  const everyDays = uses[0]?.medicine.everyDays ?? 1;
  const length =
    everyDays > 1
      ? plural(due, { one: '# dose due', other: '# doses due' })
      : plural(days, { one: 'for # day', other: 'for # days' });
  return { figure: capitalised(intervalText(everyDays)), detail: missed ? t`${length}, ${missed} missed` : length };
}

export function Medicines({ pair }: { pair: MonthPair }) {
  const taken = new Map(pair.flatMap(({ medicines }) => medicines).map((use) => [rowOf(use), use]));
  const rows = [...taken]
    .sort(([, a], [, b]) => a.medicine.name.localeCompare(b.medicine.name) || startOf(a).localeCompare(startOf(b)))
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
    <Section title={t`Medicines and diets`}>
      <Table pair={pair} rows={rows} />
    </Section>
  ) : null;
}
