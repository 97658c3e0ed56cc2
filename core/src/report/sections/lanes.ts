import { passings, type DayLog } from '../../diary/days';
import type { MedicineUse } from '../../figures/medicines';
import { hadPain } from '../../figures/summary';
import { dayNumber } from '../../time/day';
import { date } from '../format';
import type { Report } from '../gather';
import { words } from '../messages';
import type { Flow } from '../pdf/flow';
import { INK, TYPE } from '../pdf/style';
import { laneAlt } from './altTexts';
import type { Bin } from './bins';
import { drawBloodMark, hadBlood } from './marks';

const text = words.timeline;
const LANE = 10;

/** More would push the patient's questions off page one. The sentences underneath name them all. */
const MOST_MEDICINES = 6;

export interface Scale {
  bins: Bin[];
  /** Takes days from the start of the range. */
  xOf(day: number): number;
}

const hadNightStool = (log: DayLog) => passings(log).some(({ night }) => night);

export const lanesHeight = ({ logs, summary }: Report): number =>
  LANE *
  ([hadBlood, hadNightStool, hadPain].filter((happened) => logs.some(happened)).length +
    Math.min(summary.medicines.length, MOST_MEDICINES));

/** The rows under the timeline: when there was blood, pain or a night stool, and when each medicine was taken. */
export function drawLanes(flow: Flow, { summary, logs }: Report, { bins, xOf }: Scale): void {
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
    [text.blood, hadBlood, (x, y) => drawBloodMark(flow.page, x, y, radius * 1.3)],
    [text.night, hadNightStool, (x, y) => flow.page.dot(x, y, radius, { fill: INK.text })],
    [text.pain, hadPain, (x, y) => flow.page.dot(x, y, radius, { fill: INK.text })],
  ];
  for (const [label, happened, mark] of signs) {
    const centres = centresOf(happened);
    if (centres.length) lane(label, laneAlt(label, logs.filter(happened)), (y) => centres.forEach((x) => mark(x, y)));
  }

  const first = dayNumber(summary.range.from);
  for (const { medicine, course } of [...summary.medicines].sort((a, b) => b.days - a.days).slice(0, MOST_MEDICINES)) {
    // Not spoken, as the sentences underneath say the same.
    lane(medicine.name, null, (y) => {
      if (course) {
        const [x, end] = [xOf(dayNumber(course.from) - first), xOf(dayNumber(course.to) + 1 - first)];
        flow.page.box({ x, y: y - 1.5, width: Math.max(1, end - x), height: 3 }, { fill: INK.accent });
      }
      for (const x of centresOf(({ doses }) => doses.some(({ medicineId }) => medicineId === medicine.id)))
        flow.page.box({ x: x - 1, y: y - 3, width: 2, height: 6 }, { fill: INK.accent });
    });
  }
}

function describe({ medicine: { startDay, stopDay }, course: inRange, doses, days }: MedicineUse): string {
  if (!startDay || !inRange) return text.doses(doses, days);
  const course = text.daily(date(startDay), stopDay && date(stopDay));
  return doses ? `${course}, ${text.extraDoses(doses)}` : course;
}

export const medicineSentences = ({ summary: { medicines } }: Report): string[] =>
  medicines.map((use) => `${`${use.medicine.name} ${use.dose}`.trim()}: ${describe(use)}.`);
