import { t } from '@lingui/core/macro';
import { passings, type DayLog } from '../../diary/days';
import { sumOf } from '../../figures/finding';
import type { MedicineUse } from '../../figures/medicines';
import { signName } from '../../figures/messages';
import { hadBlood, hadPain } from '../../figures/signs';
import { dayNumber } from '../../time/day';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { INK, TYPE } from '../pdf/style';
import { laneAlt } from './altTexts';
import type { Bin } from './bins';
import { drawBloodMark } from './marks';

const DOSE = { ...TYPE.tiny, size: 5.5, color: INK.accent };
const LANE = 10;

/** More would push the patient's questions off page one. The sentences underneath name them all. */
const MOST_MEDICINES = 6;

export interface Scale {
  bins: Bin[];
  /** Takes days from the start of the range. */
  xOf(day: number): number;
}

const hadNightStool = (log: DayLog) => passings(log).some(({ night }) => night);

/** The most used medicines, each with all its doses. */
function treatmentsOf({ summary: { medicines } }: Report): MedicineUse[][] {
  const daysOf = (uses: MedicineUse[]) => sumOf(uses, ({ days }) => days);
  return [...new Set(medicines.map(({ treatmentId }) => treatmentId))]
    .map((id) => medicines.filter(({ treatmentId }) => treatmentId === id))
    .sort((a, b) => daysOf(b) - daysOf(a))
    .slice(0, MOST_MEDICINES);
}

export const lanesHeight = (report: Report): number =>
  LANE *
  ([hadBlood, hadNightStool, hadPain].filter((happened) => report.logs.some(happened)).length +
    treatmentsOf(report).length);

/** The rows under the timeline: when there was blood, pain or a night stool, and when each medicine was taken. */
export function drawLanes(flow: Flow, report: Report, { bins, xOf }: Scale): void {
  const { summary, logs } = report;
  const centresOf = (happened: (log: DayLog) => boolean) =>
    bins.filter((bin) => bin.logs.some(happened)).map(({ start, end }) => xOf((start + end) / 2));
  const radius = Math.min(2.2, ((flow.right - xOf(0)) / bins.length) * 0.4);

  /** `draw` is given the height of the lane's line. */
  function lane(label: string, alt: string | null, draw: (y: number) => void): void {
    flow.need(LANE);
    const middle = flow.y + LANE / 2;
    if (alt) flow.page.startFigure(flow.tags, alt, { x: flow.left, y: flow.y, width: flow.width, height: LANE });
    flow.page.text(flow.type.fit(label, TYPE.small, xOf(0) - flow.left - 4), flow.left, middle + 2.6, TYPE.small);
    flow.page.line(xOf(0), middle, flow.right, middle, { stroke: INK.rule, thickness: 0.3 });
    draw(middle);
    flow.page.endFigure();
    flow.y += LANE;
  }

  const signs: [string, (log: DayLog) => boolean, (x: number, y: number) => void][] = [
    [t`Blood or black`, hadBlood, (x, y) => drawBloodMark(flow.page, x, y, radius * 1.3)],
    [signName('night'), hadNightStool, (x, y) => flow.page.dot(x, y, radius, { fill: INK.text })],
    [signName('pain'), hadPain, (x, y) => flow.page.dot(x, y, radius, { fill: INK.text })],
  ];
  for (const [label, happened, mark] of signs) {
    const centres = centresOf(happened);
    if (centres.length) lane(label, laneAlt(label, logs.filter(happened)), (y) => centres.forEach((x) => mark(x, y)));
  }

  const first = dayNumber(summary.range.from);
  for (const uses of treatmentsOf(report)) {
    // Not spoken, as the sentences underneath say the same.
    lane(uses[0]?.medicine.name ?? '', null, (y) => {
      for (const { course, dose } of uses) {
        if (!course) continue;
        const x = xOf(dayNumber(course.from) - first);
        const width = Math.max(1, xOf(dayNumber(course.to) + 1 - first) - x);
        flow.page.box({ x, y: y - 3.6, width, height: 7.2 }, { fill: INK.tint, stroke: INK.accent });
        if (flow.type.widthOf(dose, DOSE) < width - 4) flow.page.text(dose, x + 2, y + 1.9, DOSE);
      }
      const ids = uses.map(({ medicine }) => medicine.id);
      for (const x of centresOf(({ doses }) => doses.some(({ medicineId }) => ids.includes(medicineId))))
        flow.page.box({ x: x - 1, y: y - 3, width: 2, height: 6 }, { fill: INK.accent });
    });
  }
}
