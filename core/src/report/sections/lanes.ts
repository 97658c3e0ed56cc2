// The rows under the timeline: when there was blood, a night stool, a symptom or a period, and each treatment's days.
import { t } from '@lingui/core/macro';
import { passings, type DayLog } from '../../diary/days';
import { periodDays } from '../../diary/periods';
import { symptomLabel } from '../../diary/records/symptom';
import { gradeName, gradeOf, GRADES } from '../../diary/strength';
import { PERIOD_COLOR } from '../../diary/strengthColors';
import type { MedicineUse } from '../../figures/medicines';
import { signName } from '../../figures/messages';
import { hadBlood } from '../../figures/signs';
import { symptomFigures } from '../../figures/symptoms';
import { dayNumber, type Day } from '../../time/day';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import type { Page } from '../pdf/page';
import { INK, TYPE } from '../pdf/style';
import { laneAlt } from './altTexts';
import type { Bin } from '../../figures/bins';
import type { Key } from './keys';
import { drawBloodMark, drawGradeBar } from './marks';
import { treatmentsIn } from './treatments';

const DOSE = { ...TYPE.tiny, size: 5.5, color: INK.accent };
const LANE = 10;

/** More would push the patient's questions off page one. The report names every symptom and treatment elsewhere. */
const MOST = { symptoms: 4, treatments: 10 };

/** These get a lane however rare. */
const CHIEF_SYMPTOMS = ['pain', 'bloating', 'vomiting'];

export interface Scale {
  bins: Bin[];
  /** Takes days from the start of the range. */
  xOf(day: number): number;
}

interface Lane {
  label: string;
  alt: string | null;
  hasGrades?: boolean;
  hasRings?: boolean;
  /** `y` is the height of its line. */
  draw(flow: Flow, y: number, scale: Scale): void;
}

const centreOf = ({ start, end }: Bin, { xOf }: Scale) => xOf((start + end) / 2);

const centresOf = (happened: (log: DayLog) => boolean, scale: Scale) =>
  scale.bins.filter(({ logs }) => logs.some(happened)).map((bin) => centreOf(bin, scale));

const radiusIn = (flow: Flow, { bins, xOf }: Scale) => Math.min(2.2, ((flow.right - xOf(0)) / bins.length) * 0.4);

const drawDot = (page: Page, x: number, y: number, radius: number) => page.dot(x, y, radius, { fill: INK.text });

const drawRing: typeof drawDot = (page, x, y, radius) =>
  page.dot(x, y, radius * 0.8, { fill: INK.paper, stroke: INK.text });

const daysWith = ({ logs }: Report, happened: (log: DayLog) => boolean) => logs.filter(happened).map(({ day }) => day);

const placeOf = ({ summary }: Report, day: Day) => dayNumber(day) - dayNumber(summary.range.from);

function signLane(report: Report, label: string, happened: (log: DayLog) => boolean, mark: typeof drawDot): Lane[] {
  const days = daysWith(report, happened);
  const draw: Lane['draw'] = (flow, y, scale) =>
    centresOf(happened, scale).forEach((x) => mark(flow.page, x, y, radiusIn(flow, scale)));
  return days.length ? [{ label, alt: laneAlt(label, days), draw }] : [];
}

/** A bar for the worst of each bin, or a ring where no strength was given. */
function symptomLanes(report: Report): Lane[] {
  const isChief = ({ name }: { name: string }) => Number(CHIEF_SYMPTOMS.includes(name));
  const figures = symptomFigures(report.logs, report.slice.settings.troubles).sort((a, b) => isChief(b) - isChief(a));
  return figures.slice(0, MOST.symptoms).map(({ name, worst, strengths: byDay }) => ({
    label: symptomLabel(name),
    alt: laneAlt(symptomLabel(name), [...byDay.keys()]),
    hasGrades: worst !== null,
    hasRings: [...byDay.values()].includes(null),
    draw(flow, y, scale) {
      for (const bin of scale.bins) {
        const strengths = bin.logs.filter(({ day }) => byDay.has(day)).map(({ day }) => byDay.get(day) ?? 0);
        const [x, radius, grade] = [centreOf(bin, scale), radiusIn(flow, scale), gradeOf(Math.max(0, ...strengths))];
        if (grade) drawGradeBar(flow.page, grade, x, y, 2.2 * radius);
        else if (strengths.length) drawRing(flow.page, x, y, radius);
      }
    },
  }));
}

function periodLane(report: Report): Lane[] {
  const [label, days] = [
    signName('period'),
    periodDays(report.slice.periods, report.slice.range, report.options.today),
  ];
  const draw: Lane['draw'] = ({ page }, y, { xOf }) => {
    for (const place of days.map((day) => placeOf(report, day))) {
      // A little wider, so that neighbours show no seam.
      const width = xOf(place + 1) - xOf(place) + 0.2;
      page.box({ x: xOf(place), y: y - 1.5, width, height: 3 }, { fill: PERIOD_COLOR.light });
    }
  };
  return days.length ? [{ label, alt: laneAlt(label, days), draw }] : [];
}

const drawDose = (page: Page, x: number, y: number) =>
  page.box({ x: x - 1, y: y - 3.6, width: 2, height: 7.2 }, { fill: INK.accent });

function drawMiss(page: Page, x: number, y: number): void {
  page.box({ x: x - 2.2, y: y - 3.2, width: 4.4, height: 6.4 }, { fill: INK.paper });
  for (const side of [-2, 2]) page.line(x - side, y - 2, x + side, y + 2, { stroke: INK.text, thickness: 0.8 });
}

function treatmentLane(report: Report, uses: MedicineUse[]): Lane {
  const ids = uses.map(({ medicine }) => medicine.id);
  const draw: Lane['draw'] = ({ page, type }, y, scale) => {
    const middleOf = (day: Day) => scale.xOf(placeOf(report, day) + 0.5);
    for (const { course, dose, due, missed } of uses) {
      if (!course) continue;
      const x = scale.xOf(placeOf(report, course.from));
      const end = Math.max(x + 1, scale.xOf(placeOf(report, course.to) + 1));
      page.box({ x, y: y - 3.6, width: end - x, height: 7.2 }, { fill: INK.tint, stroke: INK.accent });
      for (const day of due) drawDose(page, middleOf(day), y);
      for (const day of missed) drawMiss(page, middleOf(day), y);
      // The dose is written in the first gap between marks that can hold it.
      const edges = [x - 1, ...[...due, ...missed].sort().map(middleOf), end + 1];
      const gap = edges.find((edge, index) => (edges[index + 1] ?? edge) - edge > type.widthOf(dose, DOSE) + 6);
      if (gap !== undefined) page.text(dose, gap + 3, y + 1.9, DOSE);
    }
    for (const x of centresOf(({ doses }) => doses.some(({ medicineId }) => ids.includes(medicineId)), scale))
      drawDose(page, x, y);
  };
  // The sentences under Treatments say the same.
  return { label: uses[0]?.medicine.name ?? '', alt: null, draw };
}

/** In the order begun. Where there are too many, those that ended longest ago give way. */
function treatmentLanes(report: Report): Lane[] {
  const dosed = report.logs.filter(({ doses }) => doses.length);
  const daysOf = ({ course, medicine }: MedicineUse) =>
    course
      ? [course.from, course.to]
      : dosed.filter(({ doses }) => doses.some(({ medicineId }) => medicineId === medicine.id)).map(({ day }) => day);
  return treatmentsIn(report)
    .map((uses) => {
      const days = uses.flatMap(daysOf).sort();
      return { uses, first: days[0] ?? '', last: days.at(-1) ?? '' };
    })
    .sort((a, b) => a.last.localeCompare(b.last) || a.first.localeCompare(b.first))
    .slice(-MOST.treatments)
    .sort((a, b) => a.first.localeCompare(b.first))
    .map(({ uses }) => treatmentLane(report, uses));
}

export const lanesOf = (report: Report): Lane[] => [
  ...signLane(report, t`Blood or black`, hadBlood, (page, x, y, radius) => drawBloodMark(page, x, y, radius * 1.3)),
  ...signLane(report, signName('night'), (log) => passings(log).some(({ night }) => night), drawDot),
  ...symptomLanes(report),
  ...periodLane(report),
  ...treatmentLanes(report),
];

export const laneKeys = (lanes: Lane[], { summary: { medicines } }: Report): (Key | false)[] => [
  ...(lanes.some(({ hasGrades }) => hasGrades) ? GRADES : []).map((grade): Key => [
    gradeName(grade),
    (page, { x, y, width, height }) => drawGradeBar(page, grade, x + width - 2.5, y + height / 2, 5),
  ]),
  lanes.some(({ hasRings }) => hasRings) && [
    t`no strength given`,
    (page, { x, y }) => drawRing(page, x + 7, y + 3.5, 2.2),
  ],
  medicines.some(({ due, doses }) => due.length + doses) && [
    t`dose`,
    (page, { x, y }) => drawDose(page, x + 8, y + 3.5),
  ],
  medicines.some(({ missed }) => missed.length) && [t`missed`, (page, { x, y }) => drawMiss(page, x + 7, y + 3.5)],
];

export function drawLanes(flow: Flow, lanes: Lane[], scale: Scale): void {
  const left = scale.xOf(0);
  for (const { label, alt, draw } of lanes) {
    flow.need(LANE);
    const middle = flow.y + LANE / 2;
    if (alt) flow.page.startFigure(flow.tags, alt, { x: flow.left, y: flow.y, width: flow.width, height: LANE });
    flow.page.text(flow.type.fit(label, TYPE.small, left - flow.left - 4), flow.left, middle + 2.6, TYPE.small);
    flow.page.line(left, middle, flow.right, middle, { stroke: INK.rule, thickness: 0.3 });
    draw(flow, middle, scale);
    flow.page.endFigure();
    flow.y += LANE;
  }
}
