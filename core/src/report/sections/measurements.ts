import { plural, t } from '@lingui/core/macro';
import { measurementSeries, type Point } from '../../figures/measurements';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { TYPE } from '../pdf/style';
import { startTable } from '../pdf/table';
import { dayIn } from './phrases';

/** Of a longer series, such as a daily weight, only the first and the extremes are given. Entries has them all. */
const MOST_EARLIER = 6;

function earlierText(points: Point[], textOf: (point?: Point) => string): string {
  const earlier = points.slice(0, -1);
  if (earlier.length <= MOST_EARLIER) return earlier.map(textOf).join('; ');
  const sorted = [...points].sort((a, b) => a.value - b.value);
  const [first, lowest, highest] = [textOf(points[0]), textOf(sorted[0]), textOf(sorted.at(-1))];
  return plural(points.length, {
    one: `# reading. First ${first}; lowest ${lowest}; highest ${highest}`,
    other: `# readings. First ${first}; lowest ${lowest}; highest ${highest}`,
  });
}

export function drawMeasurements(flow: Flow, report: Report): void {
  const series = measurementSeries(report.slice);
  if (!series.length) return;
  const textOf = (point?: Point) =>
    point ? `${point.text} (${dayIn(report, point.day)})`.replaceAll(' ', '\u00A0') : '';
  flow.heading(t`Measurements`, { aside: t`As entered by the patient`, follows: 28 });
  const columns = [
    { title: t`Measured`, width: 80, holds: series.map(({ label }) => label) },
    {
      title: t({ message: 'Latest', comment: 'Reading' }),
      width: 100,
      holds: series.map(({ latest }) => textOf(latest)),
    },
    { title: t`Earlier in this period` },
  ];
  const table = startTable(flow, columns, 0);
  for (const { label, latest, points } of series)
    table.row([[[label, TYPE.body]], [[textOf(latest), TYPE.strong]], [[earlierText(points, textOf), TYPE.body]]]);
}
