import { plural, t } from '@lingui/core/macro';
import { formatDay, formatNumber, formatPercent, formatTenths } from '../../text/format';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { flushRight, INK, lineHeight, TYPE, within } from '../pdf/style';
import { clinicsOf, FEWEST_DAYS, MOST_WEEKS, type Clinic, type Figures, type Weeks } from '../weeks';
import { listed, NOT_GIVEN, sentences } from './phrases';

type Id = keyof Figures;

const ROW = 11.5;
const WIDEST_COLUMN = 78;
const LABEL_WIDTH = 150;

const ROWS: Record<Clinic, Id[]> = {
  colitis: ['perDay', 'aboveUsual', 'bloodDays', 'bloodShare', 'muchBloodDays'],
  crohns: ['perDay', 'liquidPerDay', 'painDays', 'meanPain'],
  constipation: ['stools', 'laxativeDays', 'spontaneous', 'complete', 'completeSpontaneous'],
};

/** What each clinic asks first. */
const CHIEF: Id[] = ['aboveUsual', 'bloodDays', 'liquidPerDay', 'meanPain', 'completeSpontaneous'];

const labelsOf = (): Record<Id, string> => ({
  knownDays: t`Days with stools known`,
  perDay: t`Stools a day`,
  aboveUsual: t`Stools a day above usual`,
  bloodDays: t`Days with blood`,
  bloodShare: t`Visits with blood`,
  muchBloodDays: t`Days with more than streaks`,
  liquidPerDay: t`Liquid stools a day (types 6–7)`,
  painDays: t`Days with pain`,
  meanPain: t`Worst daily pain, mean of 10`,
  stools: t`Bowel movements`,
  laxativeDays: t`Days with a laxative`,
  spontaneous: t({ message: 'Spontaneous', comment: 'Bowel movements without a laxative' }),
  complete: t({ message: 'Complete', context: 'bowel movements that felt fully emptied' }),
  completeSpontaneous: t({ message: 'Complete and spontaneous', comment: 'Bowel movements' }),
});

function cellOf(id: Id, value: number | null): string {
  if (value === null) return NOT_GIVEN;
  if (id === 'bloodShare') return formatPercent(value);
  if (id === 'aboveUsual') return value < 0.05 ? formatNumber(0) : `+${formatTenths(value)}`;
  return (['perDay', 'liquidPerDay', 'meanPain'].includes(id) ? formatTenths : formatNumber)(value);
}

function constipationNotes({ weeks, laxatives, otherMedicines }: Weeks): (string | false)[] {
  const [counted, others] = [listed(laxatives), listed(otherMedicines)];
  return [
    t`Spontaneous: no laxative that day or the day before.`,
    weeks.some(({ figures }) => figures.complete !== null)
      ? t`Complete: not marked “not fully emptied”.`
      : t`The patient had not recorded whether stools felt complete.`,
    counted && t`Counted as laxatives, by name: ${counted}.`,
    others && t`Not counted: ${others}.`,
  ];
}

function notesOf({ slice: { settings } }: Report, weeks: Weeks, hasDash: boolean): string {
  const clinics = clinicsOf(settings);
  const hasMeans = clinics.some((clinic) => clinic !== 'constipation');
  return sentences([
    clinics.includes('colitis') && settings.usualStoolsADay === null && t`The patient gave no usual number of stools.`,
    clinics.includes('crohns') && t`Mean pain is of the days with a score.`,
    ...(clinics.includes('constipation') ? constipationNotes(weeks) : []),
    hasDash && t`A dash: not known.`,
    hasDash && hasMeans && t`A mean needs at least ${FEWEST_DAYS} known days.`,
  ]);
}

/** A column to a week. A row that no week can fill is left out. */
export function drawWeekly(flow: Flow, report: Report): void {
  if (!report.weeks) return;
  const { weeks } = report.weeks;
  const ids = [
    ...new Set<Id>(['knownDays', ...clinicsOf(report.slice.settings).flatMap((clinic) => ROWS[clinic])]),
  ].filter((id) => weeks.some(({ figures }) => figures[id] !== null));
  const hasDash = ids.some((id) => weeks.some(({ figures }) => figures[id] === null));
  const [notes, labels] = [notesOf(report, report.weeks, hasDash), labelsOf()];
  const aside =
    report.summary.days.inRange >= 7 * (MOST_WEEKS + 1)
      ? plural(MOST_WEEKS, { one: 'The latest week', other: 'The latest # weeks' })
      : '';
  flow.heading(t`Week by week`, { aside, follows: ROW * (ids.length + 1) + lineHeight(TYPE.small) });

  const column = Math.min(WIDEST_COLUMN, (flow.width - LABEL_WIDTH) / weeks.length);
  const labelWidth = flow.width - column * weeks.length;
  const [{ page, left }, table] = [flow, flow.tags.add('Table')];
  const xOf = (index: number) => left + labelWidth + column * (index + 1);
  const head = table.add('TR');
  page.text(t`7 days to`, left, flow.y + 7, TYPE.label, head.addHeader('Column'));
  const dateStyle = within(column - 3, flushRight({ ...TYPE.label, size: 7 }));
  weeks.forEach(({ to }, index) =>
    page.text(formatDay(to), xOf(index), flow.y + 7, dateStyle, head.addHeader('Column')),
  );
  flow.y += ROW - 1;
  for (const id of ids) {
    flow.rule(id === 'knownDays' ? INK.text : INK.rule, id === 'knownDays' ? 0.5 : 0.3);
    const style = { ...(id === 'knownDays' ? TYPE.quiet : CHIEF.includes(id) ? TYPE.strong : TYPE.body), size: 8 };
    const row = table.add('TR');
    page.text(labels[id], left, flow.y + 8.6, within(labelWidth, style), row.addHeader('Row'));
    weeks.forEach(({ figures }, index) =>
      page.text(
        cellOf(id, figures[id]),
        xOf(index),
        flow.y + 8.6,
        within(column - 3, flushRight(style)),
        row.add('TD'),
      ),
    );
    flow.y += ROW;
  }
  flow.y += 2;
  flow.paragraph(notes, TYPE.small, 0);
}
