import { t } from '@lingui/core/macro';
import type { Group } from '../../../diary/records/programme';
import { portionWords } from './foods';
import type { Doubt, Result } from './judge';

export const programmeTitle = (): string => t`Low-FODMAP programme`;

export const groupTitle = (group: Group): string =>
  ({
    lactose: t`Lactose`,
    fructose: t`Fructose`,
    sorbitol: t`Sorbitol`,
    mannitol: t`Mannitol`,
    gos: t`GOS, in pulses`,
    wheat: t`Fructans in wheat`,
    onion: t`Fructans in onion`,
    garlic: t`Fructans in garlic`,
  })[group];

export const answerWord = ({ answer }: Result): string =>
  ({
    fine: t({ message: 'Fine', context: 'a food is tolerated' }),
    upTo: t`Fine up to a portion`,
    troublesome: t`Troublesome`,
    unsettled: t`Unsettled`,
    untested: t`No result`,
  })[answer];

const doubtText = (doubt: Doubt): string =>
  ({
    close: t`Too close to tell from the usual ups and downs.`,
    symptoms: t`Stopped for symptoms, which the entries cannot tell from a bad day.`,
    larger: t`A smaller portion was fine when repeated. The largest has not been cleared.`,
    fewEntries: t`Too little was logged on the days that count.`,
    interrupted: t`The challenge was not completed.`,
    blood: t`Blood or black stool was logged. That is for a doctor, and is not put down to food.`,
    foodTest: t`A food test found the opposite.`,
  })[doubt];

/** For the user and the dietitian alike. */
export function resultSentence(result: Result): string {
  if (result.answer === 'unsettled') return doubtText(result.doubt);
  if (!('size' in result))
    return result.answer === 'troublesome' ? t`Symptoms followed, and no portion was clearly free of them.` : '';
  const portion = portionWords(result.food ?? '', result.size);
  return result.answer === 'fine'
    ? t`No clear reaction to ${portion}, the largest portion.`
    : t`No clear reaction to ${portion}, but symptoms followed a larger portion.`;
}
