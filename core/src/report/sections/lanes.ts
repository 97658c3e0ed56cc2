// The rows under the timeline: when there was blood, a night stool, a symptom or a period, and each medicine's days.
import { t } from '@lingui/core/macro';
import { passings, type DayLog } from '../../diary/days';
import { periodDays } from '../../diary/periods';
import { symptomLabel } from '../../diary/records/symptom';
import { gradeName, gradeOf, GRADES } from '../../diary/strength';
import { PERIOD_COLOR } from '../../diary/strengthColors';
import { isFelt, worstOn } from '../../diary/worst';
import { sumOf } from '../../figures/finding';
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

const DOSE = { ...TYPE.tiny, size: 5.5, color: INK.accent };
const LANE = 10;

/** More would push the patient's questions off page one. The report names every symptom and medicine elsewhere. */
const MOST = { symptoms: 4, medicines: 6 };

/** These get a lane however rare. */
const GRAVE_SYMPTOMS = ['pain', 'vomiting'];

export interface Scale {
  bins: Bin[];
  /** Takes days from the start of the range. */
  xOf(day: number): number;
}

interface Lane {
  label: string;
  alt: string | null;
  hasGrades?: boolean;
  isLesser?: boolean;
  /** `y` is the height of its line. */
  draw(flow: Flow, y: number, scale: Scale): void;
}

const centreOf = ({ start, end }: Bin, { xOf }: Scale) => xOf((start + end) / 2);

const centresOf = (happened: (log: DayLog) => boolean, scale: Scale) =>
  scale.bins.filter(({ logs }) => logs.some(happened)).map((bin) => centreOf(bin, scale));

const radiusIn = (flow: Flow, { bins, xOf }: Scale) => Math.min(2.2, ((flow.right - xOf(0)) / bins.length) * 0.4);

const drawDot = (page: Page, x: number, y: number, radius: number) => page.dot(x, y, radius, { fill: INK.text });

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
  const isGrave = ({ name }: { name: string }) => Number(GRAVE_SYMPTOMS.includes(name));
  const figures = symptomFigures(report.logs).sort((a, b) => isGrave(b) - isGrave(a));
  return figures.slice(0, MOST.symptoms).map(({ name, worst }) => ({
    label: symptomLabel(name),
    alt: laneAlt(
      symptomLabel(name),
      daysWith(report, (log) => isFelt(worstOn(log, name))),
    ),
    hasGrades: worst !== null,
    isLesser: !GRAVE_SYMPTOMS.includes(name),
    draw(flow, y, scale) {
      for (const bin of scale.bins) {
        const strengths = bin.logs
          .map((log) => worstOn(log, name))
          .filter(isFelt)
          .map(({ strength }) => strength ?? 0);
        const [x, radius, grade] = [centreOf(bin, scale), radiusIn(flow, scale), gradeOf(Math.max(0, ...strengths))];
        if (grade) drawGradeBar(flow.page, grade, x, y, 2.2 * radius);
        else if (strengths.length) flow.page.dot(x, y, radius * 0.8, { fill: INK.paper, stroke: INK.text });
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
  return days.length ? [{ label, alt: laneAlt(label, days), isLesser: true, draw }] : [];
}

/** The most used first, each with all its doses. */
function medicineLanes(report: Report): Lane[] {
  const { medicines } = report.summary;
  const daysOf = (uses: MedicineUse[]) => sumOf(uses, ({ days }) => days);
  const treatments = [...new Set(medicines.map(({ treatmentId }) => treatmentId))]
    .map((id) => medicines.filter(({ treatmentId }) => treatmentId === id))
    .sort((a, b) => daysOf(b) - daysOf(a));
  return treatments.slice(0, MOST.medicines).map((uses) => ({
    label: uses[0]?.medicine.name ?? '',
    // The sentences underneath say the same.
    alt: null,
    draw({ page, type }, y, scale) {
      for (const { course, dose } of uses) {
        if (!course) continue;
        const x = scale.xOf(placeOf(report, course.from));
        const width = Math.max(1, scale.xOf(placeOf(report, course.to) + 1) - x);
        page.box({ x, y: y - 3.6, width, height: 7.2 }, { fill: INK.tint, stroke: INK.accent });
        if (type.widthOf(dose, DOSE) < width - 4) page.text(dose, x + 2, y + 1.9, DOSE);
      }
      const ids = uses.map(({ medicine }) => medicine.id);
      for (const x of centresOf(({ doses }) => doses.some(({ medicineId }) => ids.includes(medicineId)), scale))
        page.box({ x: x - 1, y: y - 3, width: 2, height: 6 }, { fill: INK.accent });
    },
  }));
}

/** The lesser lanes give way, from the last, where `room` is short. */
export function lanesOf(report: Report, room: number): Lane[] {
  const lanes = [
    ...signLane(report, t`Blood or black`, hadBlood, (page, x, y, radius) => drawBloodMark(page, x, y, radius * 1.3)),
    ...signLane(report, signName('night'), (log) => passings(log).some(({ night }) => night), drawDot),
    ...symptomLanes(report),
    ...periodLane(report),
    ...medicineLanes(report),
  ];
  const lesser = lanes.filter(({ isLesser }) => isLesser).reverse();
  const dropped = lesser.slice(0, Math.max(0, lanes.length - Math.floor(room / LANE)));
  return lanes.filter((lane) => !dropped.includes(lane));
}

export const lanesHeight = (lanes: Lane[]): number => LANE * lanes.length;

export const laneKeys = (lanes: Lane[]): Key[] =>
  (lanes.some(({ hasGrades }) => hasGrades) ? GRADES : []).map((grade) => [
    gradeName(grade),
    (page, { x, y, width, height }) => drawGradeBar(page, grade, x + width - 2.5, y + height / 2, 5),
  ]);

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
