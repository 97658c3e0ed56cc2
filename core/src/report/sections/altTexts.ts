// What a screen reader says in place of each chart.
import { plural, t } from '@lingui/core/macro';
import { stoolsText } from '../../figures/messages';
import { formatDates, formatDay, formatMonth, formatNumber, formatPercent } from '../../text/format';
import { addDays, type Day, type DayRange } from '../../time/day';
import type { Month } from '../../time/month';
import type { Report } from '../gather';
import { totalOf, type Bin } from '../../figures/bins';
import { listed, sentences, symptomPhrase } from './phrases';
import { kindWords, type Tile } from './tile';

export function stoolFormAlt({ summary: { bristol }, before }: Report): string {
  if (!bristol.observed) return t`Bar chart of Bristol types. No stool has an observed type.`;
  const bars = bristol.types.map(({ type, count, share }, index) => {
    const [stools, percent] = [stoolsText(count), formatPercent(share ?? 0)];
    const earlier = formatPercent(before.bristol.types[index]?.share ?? 0);
    return before.bristol.observed
      ? t`Type ${type}: ${stools}, ${percent}, before ${earlier}.`
      : t`Type ${type}: ${stools}, ${percent}.`;
  });
  return sentences([t`Bar chart of Bristol types.`, ...bars]);
}

export function timelineAlt(title: string, bins: Bin[], range: DayRange): string {
  const words = kindWords();
  const heightOf = (bin: Bin) =>
    bin.rates ? formatNumber(totalOf(bin)) : words[bin.isLogged ? 'unknown' : 'unlogged'];
  const top = bins.reduce((best, bin) => (totalOf(bin) > totalOf(best) ? bin : best));
  const [dates, highest, heights] = [formatDates(range), heightOf(top), bins.map(heightOf).join('; ')];
  const when = formatDates({ from: addDays(range.from, top.start), to: addDays(range.from, top.end - 1) });
  return sentences([
    t`Bar chart: ${title}, ${dates}.`,
    totalOf(top) > 0 && t`Highest: ${highest}, for ${when}.`,
    t`The bars in order: ${heights}.`,
  ]);
}

/** Takes the days on which it happened. */
export function laneAlt(sign: string, on: Day[]): string {
  const [days, dates] = [on.length, formatDates({ from: on[0] ?? '', to: on.at(-1) ?? '' })];
  return plural(days, { one: `${sign} on # day, ${dates}.`, other: `${sign} on # days, ${dates}.` });
}

export function monthAlt(month: Month, tiles: Tile[]): string {
  const words = kindWords();
  const days = tiles.map(({ day, type, kind, count, hasBlood, hasGas, worst }) => {
    const form = type ? t`type ${type}` : words[kind];
    const marks = [
      hasBlood && t`blood or black`,
      hasGas && t({ message: 'gas', comment: 'Flatulence' }),
      worst && symptomPhrase(worst.name, worst.strength),
    ];
    return `${formatDay(day)}: ${listed([count > 0 && stoolsText(count), form, ...marks])}.`;
  });
  return sentences([`${formatMonth(month)}.`, ...days]);
}
