import { plural, t } from '@lingui/core/macro';
import type { Medicine } from '../../diary/records/medicine';
import { runsOn } from '../../diary/treatments';
import type { MedicineUse } from '../../figures/medicines';
import { daysText, intervalText } from '../../figures/messages';
import { formatDate } from '../../text/format';
import { listText } from '../../text/list';
import { addDays } from '../../time/day';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { dayIn, sentences } from './phrases';

/** Fewer falling doses are each told with their dates. */
const FEWEST_STEPS = 3;

/** More missed days than this are only counted. */
const MOST_DATES = 3;

const nameOf = (uses: MedicineUse[]) => uses[0]?.medicine.name.toLowerCase();

const overlap = ({ course: a }: MedicineUse, { course: b }: MedicineUse) => a && b && a.from <= b.to && b.from <= a.to;

/** The uses of each treatment. A taper that was entered as several medicines of one name is one too. */
export function treatmentsIn({ summary: { medicines } }: Report): MedicineUse[][] {
  const treatments: MedicineUse[][] = [];
  for (const id of new Set(medicines.map(({ treatmentId }) => treatmentId))) {
    const uses = medicines.filter(({ treatmentId }) => treatmentId === id);
    const same = treatments.find(
      (other) => nameOf(other) === nameOf(uses) && !other.some((a) => uses.some((b) => overlap(a, b))),
    );
    if (same) same.push(...uses);
    else treatments.push(uses);
  }
  return treatments;
}

const unitOf = ({ dose }: Medicine) => dose.replace(/^[\d.,\s]+/, '');
const amountOf = ({ dose }: Medicine) => parseFloat(dose.replace(',', '.'));

const stepsDown = (from: Medicine, to: Medicine) =>
  from.stopDay !== null &&
  to.startDay === addDays(from.stopDay, 1) &&
  to.everyDays === from.everyDays &&
  unitOf(to) === unitOf(from) &&
  amountOf(to) < amountOf(from);

type Run = [Medicine, ...Medicine[]];

/** Each is a course or a whole taper, with its steps outside the period. */
function runsOf(uses: MedicineUse[], { slice, summary }: Report): Run[] {
  const taken = uses.flatMap(({ course, medicine }) => (course ? medicine : []));
  const isOtherStep = ({ id, name, archived, startDay }: Medicine) =>
    startDay &&
    !archived &&
    name.toLowerCase() === nameOf(uses) &&
    !summary.medicines.some((use) => use.medicine.id === id);
  const courses = [...taken, ...slice.medicines.filter(isOtherStep)].sort((a, b) =>
    (a.startDay ?? '').localeCompare(b.startDay ?? ''),
  );
  const runs: Run[] = [];
  for (const course of courses) {
    const last = runs.at(-1)?.at(-1);
    if (last && stepsDown(last, course)) runs.at(-1)?.push(course);
    else runs.push([course]);
  }
  return runs
    .flatMap((run) => (run.length < FEWEST_STEPS ? run.map((course): Run => [course]) : [run]))
    .filter((run) => run.some((course) => taken.includes(course)));
}

function datesOf({ startDay }: Medicine, { stopDay }: Medicine): string {
  const [from, to] = [formatDate(startDay ?? ''), stopDay && formatDate(stopDay)];
  return to ? t`from ${from} to ${to}` : t`since ${from}`;
}

function runSentence(run: Run, report: Report): string {
  const [first, last, { to }] = [run[0], run.at(-1) ?? run[0], report.summary.range];
  const [{ name }, dates, interval] = [first, datesOf(first, last), intervalText(first.everyDays)];
  const treatment = `${name} ${first.dose}`.trim();
  if (first === last)
    return first.form === 'diet' ? t`${treatment} (diet or habit): ${dates}.` : t`${treatment}: ${interval} ${dates}.`;
  const [highest, lowest, steps] = [first.dose, last.dose, run.length];
  const [dose, date] = [run.find((course) => runsOn(course, to))?.dose, dayIn(report, to)];
  return dose
    ? t`${name}: ${interval} ${dates}, tapering from ${highest} to ${lowest} in ${steps} steps; ${dose} on ${date}.`
    : t`${name}: ${interval} ${dates}, tapered from ${highest} to ${lowest} in ${steps} steps.`;
}

function loggedSentence({ medicine: { name }, dose, doses, days: dayCount }: MedicineUse): string {
  const [medicine, days] = [`${name} ${dose}`.trim(), daysText(dayCount)];
  return plural(doses, { one: `${medicine}: # dose on ${days}.`, other: `${medicine}: # doses on ${days}.` });
}

function missedSentence(uses: MedicineUse[], report: Report): string | false {
  const missed = uses.flatMap((use) => use.missed).sort();
  const days = missed.length > MOST_DATES ? daysText(missed.length) : listText(missed.map((day) => dayIn(report, day)));
  return missed.length > 0 && (uses[0]?.medicine.form === 'diet' ? t`Not kept on ${days}.` : t`Missed on ${days}.`);
}

function accountOf(uses: MedicineUse[], report: Report): string {
  const lastDue = uses
    .flatMap(({ due }) => due)
    .sort()
    .at(-1);
  const date = lastDue && dayIn(report, lastDue);
  return sentences([
    ...runsOf(uses, report).map((run) => runSentence(run, report)),
    date && t`Last due on ${date}.`,
    missedSentence(uses, report),
    ...uses.filter(({ course }) => !course).map(loggedSentence),
  ]);
}

/** A scheduled treatment has no entries to show it, so every report has this. */
export function drawTreatments(flow: Flow, report: Report): void {
  const accounts = treatmentsIn(report).map((uses) => accountOf(uses, report));
  if (!accounts.length) return;
  flow.heading(t`Treatments`, { follows: 11 });
  flow.paragraph(accounts.join(accounts.length > 5 ? ' ' : '\n'), undefined, 0);
}
