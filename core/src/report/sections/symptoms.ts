import { plural, t } from '@lingui/core/macro';
import type { DayLog } from '../../diary/days';
import { SLEEPS } from '../../diary/records/checkIn';
import { PAIN_SITES, siteName, symptomKey, symptomLabel } from '../../diary/records/symptom';
import { meanOf } from '../../figures/finding';
import { symptomFigures, type SymptomFigure } from '../../figures/symptoms';
import { formatDates, formatDuration, formatNumber, formatTenths } from '../../text/format';
import { MINUTE_MS } from '../../time/moment';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { TYPE } from '../pdf/style';
import { startTable } from '../pdf/table';
import { dayIn, listed, NOT_GIVEN, sentences } from './phrases';

/** Earlier ones are in the timeline. */
const MOST_PERIODS = 6;

function detailsOf({ entries }: SymptomFigure): string {
  const minutes = meanOf(entries.flatMap((entry) => entry.minutes ?? []));
  const length = minutes !== null && formatDuration(minutes * MINUTE_MS);
  const sites = PAIN_SITES.map((site) => ({ site, count: entries.filter((entry) => entry.site === site).length }))
    .filter(({ count }) => count)
    .sort((a, b) => b.count - a.count)
    .map(({ site, count }) => `${siteName(site)}\u00A0×${formatNumber(count)}`);
  return sentences([
    entries.length > 0 && plural(entries.length, { one: 'Logged # time.', other: 'Logged # times.' }),
    length && t`Mean length ${length}.`,
    sites.length > 0 && `${listed(sites)}.`,
  ]);
}

function sleepSentence(logs: readonly DayLog[]): string | false {
  const [poor = 0, fair = 0, good = 0] = SLEEPS.map(
    (sleep) => logs.filter(({ checkIn }) => checkIn?.sleep === sleep).length,
  );
  return logs.some(({ checkIn }) => checkIn?.sleep) && t`Nights of sleep: ${poor} poor, ${fair} fair, ${good} good.`;
}

function periodsSentence(report: Report): string | false {
  const { periods, range } = report.slice;
  const dates = periods
    .filter(({ from, to }) => to >= range.from && from <= range.to)
    .slice(-MOST_PERIODS)
    .map((period) => {
      const first = dayIn(report, period.from);
      return period.isOpen ? t`from ${first} (no last day given)` : formatDates(period);
    })
    .join('; ');
  return dates !== '' && t`Latest menstruation: ${dates}.`;
}

function drawTable(flow: Flow, report: Report, figures: SymptomFigure[]): void {
  const number = (title: string, width: number) => ({ title, width, align: 'right' }) as const;
  const table = startTable(
    flow,
    [
      { title: t`Symptom`, width: 84, holds: figures.map(({ name }) => symptomLabel(name)) },
      number(t`Days`, 34),
      number(t`Before`, 40),
      number(t`Severe days`, 58),
      number(t`Mean`, 38),
      number(t`Highest`, 44),
      number(t({ message: 'Last', comment: 'Heads the dates on which each sign was last seen' }), 54),
      { title: t`Details` },
    ],
    1.5,
  );
  for (const figure of figures) {
    const { name, days, severeDays, mean, worst, lastDay } = figure;
    const earlier = report.symptomsBefore.find((other) => symptomKey(other.name) === symptomKey(name));
    table.row([
      [[symptomLabel(name), TYPE.strong]],
      [[formatNumber(days), TYPE.body]],
      [[earlier ? formatNumber(earlier.days) : NOT_GIVEN, TYPE.quiet]],
      [[worst === null ? NOT_GIVEN : formatNumber(severeDays), TYPE.body]],
      [[mean === null ? NOT_GIVEN : formatTenths(mean), TYPE.body]],
      [[worst === null ? NOT_GIVEN : formatNumber(worst), TYPE.body]],
      [[dayIn(report, lastDay), TYPE.body]],
      [[detailsOf(figure), TYPE.quiet]],
    ]);
  }
  flow.y += 4;
  flow.paragraph(
    t`Strength is from 1 to 10, and a patient who chose a word has mild as 2, moderate as 5 and severe as 8. Mean is of each day’s worst, on the days with the symptom. Severe is 7 or more. A dash: none was logged.`,
    TYPE.small,
  );
}

/** Every symptom that was felt, the user's own too, with sleep and periods. */
export function drawSymptoms(flow: Flow, report: Report): void {
  const figures = symptomFigures(report.logs);
  const context = sentences([sleepSentence(report.logs), periodsSentence(report)]);
  if (!figures.length && !context) return;
  const aside = plural(report.summary.days.logged, { one: 'Over # logged day', other: 'Over # logged days' });
  flow.heading(t`Symptoms`, { aside });
  if (figures.length) drawTable(flow, report, figures);
  if (context) flow.paragraph(context);
}
