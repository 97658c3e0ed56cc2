import { plural, t } from '@lingui/core/macro';
import type { MedicineUse } from '../../figures/medicines';
import { daysText, intervalText } from '../../figures/messages';
import { formatDate } from '../../text/format';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';

function sentenceOf({
  medicine: { name, startDay, stopDay, everyDays },
  dose,
  course,
  doses,
  days: dayCount,
}: MedicineUse) {
  const [medicine, days] = [`${name} ${dose}`.trim(), daysText(dayCount)];
  if (!startDay || !course)
    return plural(doses, { one: `${medicine}: # dose on ${days}.`, other: `${medicine}: # doses on ${days}.` });
  const [from, to] = [formatDate(startDay), stopDay && formatDate(stopDay)];
  const interval = intervalText(everyDays);
  return to ? t`${medicine}: ${interval} from ${from} to ${to}.` : t`${medicine}: ${interval} since ${from}.`;
}

export const medicinesParagraph = ({ summary: { medicines } }: Report): string =>
  medicines.map(sentenceOf).join(medicines.length > 3 ? ' ' : '\n');

/** For a report with no summary, whose timeline would name them. A daily medicine has no entries to show it. */
export function drawMedicines(flow: Flow, report: Report): void {
  if (!report.summary.medicines.length) return;
  flow.heading(t`Medicines`, { follows: 11 });
  flow.paragraph(medicinesParagraph(report));
}
