// The table of the low-FODMAP programme. It speaks to the dietitian, of the patient.
import { t } from '@lingui/core/macro';
import { inOrder, restrictionOf } from '../../evidence/foodTests/programme/course';
import { foodTitle } from '../../evidence/foodTests/programme/foods';
import { answerWord, groupTitle, programmeTitle, resultSentence } from '../../evidence/foodTests/programme/messages';
import { formatDate, formatDates, formatNumber } from '../../text/format';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { TYPE } from '../pdf/style';
import { startTable, type Column } from '../pdf/table';

export function drawProgramme(flow: Flow, { tolerances, slice }: Report): void {
  const programme = inOrder(slice).find(({ startDay }) => startDay <= slice.range.to);
  if (!tolerances.length || !programme) return;
  const dates = formatDates(restrictionOf(programme));
  flow.heading(programmeTitle(), { follows: 90 });
  flow.paragraph(
    t`First restriction: ${dates}. Each group was then challenged with three rising portions, unblinded, and repeated on days drawn at random where in doubt. Results are worked out from the diary. No clinician has reviewed the portions.`,
    TYPE.body,
  );
  const columns: Column[] = [
    { title: t`Group`, width: 96, holds: tolerances.map(({ group }) => groupTitle(group)) },
    { title: t`Last tried`, width: 76 },
    { title: t`Challenges`, width: 56 },
    { title: t`Result` },
  ];
  const table = startTable(flow, columns, 2.5);
  for (const result of tolerances) {
    const { group, food, day, challenges } = result;
    const sentence = resultSentence(result);
    table.row([
      [[groupTitle(group), TYPE.strong]],
      [[food && day ? `${foodTitle(food)}\n${formatDate(day)}` : '', TYPE.body]],
      [[formatNumber(challenges), TYPE.body]],
      sentence
        ? [
            [answerWord(result), TYPE.strong],
            [sentence, TYPE.body],
          ]
        : [[answerWord(result), TYPE.body]],
    ]);
  }
}
