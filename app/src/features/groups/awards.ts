import type { Figure } from '@gut-diary/core/groups/ranking';
import { formatNumber } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';

interface Award {
  title: string;
  measure: string;
  amount: (value: number) => string;
  /** What the whole group's total amounts to. */
  likeness: (total: number) => string;
}

const tenths = (count: number) => Math.round(count * 10) / 10;

export const awards = (): Record<Figure, Award> => ({
  kilograms: {
    title: t({ message: 'The Heavyweight', comment: 'A joke award' }),
    measure: t`Total weight`,
    amount: (value) => t`${{ kilograms: formatNumber(value) }} kg`,
    likeness: (total) =>
      plural(
        { count: tenths(total / 4) },
        { one: 'Together you are lighter by # house cat.', other: 'Together you are lighter by # house cats.' },
      ),
  },
  metres: {
    title: t({ message: 'The Paper Trail', comment: 'A joke award' }),
    measure: t`Toilet paper`,
    amount: (value) => t`${{ metres: formatNumber(value) }} m`,
    likeness: (total) =>
      plural(
        { count: tenths(total / 11) },
        { one: 'Laid end to end: # double-decker bus.', other: 'Laid end to end: # double-decker buses.' },
      ),
  },
  watts: {
    title: t({ message: 'The Wind Farm', comment: 'A joke award' }),
    measure: t`Flatulence power`,
    amount: (value) => t`${{ watts: formatNumber(value) }} W`,
    likeness: (total) =>
      plural(
        { count: tenths(total / 10) },
        { one: 'Between you, enough for # light bulb.', other: 'Between you, enough for # light bulbs.' },
      ),
  },
});
