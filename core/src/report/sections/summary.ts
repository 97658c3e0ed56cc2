import { plural, t } from '@lingui/core/macro';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { TYPE } from '../pdf/style';
import { drawQuestions } from './frame';
import { drawKeyFigures } from './keyFigures';
import { leadOf } from './lead';
import { drawMeasurements } from './measurements';
import { sentences } from './phrases';
import { drawSigns } from './signs';
import { drawStoolForm } from './stoolForm';
import { drawSymptoms } from './symptoms';
import { drawTimeline } from './timeline';
import { drawTreatments } from './treatments';
import { drawWeekly } from './weekly';

/** What follows the chart, by its claim to page one. */
const BLOCKS = [drawTreatments, drawWeekly, drawMeasurements, drawSigns, drawStoolForm];

/** Page one, which always keeps room for the patient's questions, and then what did not fit on it. */
export function drawSummary(flow: Flow, report: Report): void {
  flow.y += 7;
  flow.paragraph(leadOf(report), TYPE.lead, 0);
  drawKeyFigures(flow, report);

  const heightOf = (draw: typeof drawSigns) => flow.measure((trial) => draw(trial, report));
  let spare =
    flow.bottom - flow.y - heightOf(drawQuestions) - flow.measure((trial) => drawTimeline(trial, report, 0)) - 1;
  const onPageOne = BLOCKS.filter((draw) => {
    const height = heightOf(draw);
    if (height > spare) return false;
    spare -= height;
    return true;
  });
  drawTimeline(flow, report, spare);
  for (const draw of [...onPageOne, drawQuestions]) draw(flow, report);
  // Page one stands alone, since it may be the only one that is read or scanned.
  if (flow.pages.length === 1) flow.endPage();
  for (const draw of [...BLOCKS.filter((block) => !onPageOne.includes(block)), drawSymptoms]) draw(flow, report);
}

function methodOf({ summary: { stools, bristol, bloodAlone } }: Report): string {
  const unseen = stools.count - bristol.observed;
  return sentences([
    t`A day with a stool, gas, blood or a confirmed “no stool” has known stools. Any other day is unknown, not zero, and where many are, no rate a day is given.`,
    t`Bloating, nausea and pain are out of the days on which they were answered, or out of every logged day once the patient logs symptoms as they come; pain also out of the days with a stool, gas or blood. Worst pain is of the days with a score.`,
    bloodAlone > 0 && t`A visit is a stool, or blood passed without one.`,
    t`Types follow the Bristol Stool Form Scale (Lewis and Heaton, 1997), as judged by the patient. “Days with 1–2 or 6–7” counts all stools on those days.`,
    unseen > 0 &&
      plural(unseen, {
        one: 'With no type seen: # stool, counted in frequency and left out of stool form.',
        other: 'With no type seen: # stools, counted in frequency and left out of stool form.',
      }),
  ]);
}

export function drawMethod(flow: Flow, report: Report): void {
  flow.heading(t`About the figures`, { follows: flow.heightOf(methodOf(report), TYPE.small) });
  flow.paragraph(methodOf(report), TYPE.small);
}
