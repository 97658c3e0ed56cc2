// A cell under "Food" may hold a whole day: "Breakfast: toast", "- Curry #dinner", "13:00 soup".
import { isLabel, parseClock, partOfDayIn, type Clock } from '../cells/clock';
import { listOf, parseYesNo, splitList } from '../cells/values';
import { unescapeXml } from '../files/xml';
import { is } from '../words/match';

export interface CellMeal {
  words: string;
  /** Where the cell itself says when. */
  clock: Clock | null;
}

const BULLET = /^(?:[-•–·]\s*|[*+]\s+|\d\d?[.)]\s+)(?:\[[ x]\]\s*)?/i;

/** Either may be a label or a time. */
const BEFORE = /^(?:[#[(]([^\s\])]{2,30})[\])]?|(\d\d?:\d\d ?(?:[ap]m\b)?)|([^:,;]{2,30}?)(?::|\s[-–]))[\s:–-]*/i;
const AFTER = /\s(?:[#@]\s?([^#@]{2,30})|[([]([^()[\]]{2,30})[)\]])$/;

/** Where another label starts within a line. */
const NEXT_LABEL = /[,;.|]\s*([^:,;.|\n]{2,30}):(?!\d)/g;

function linesOf(text: string): string[] {
  const broken = text.replace(NEXT_LABEL, (all, word: string) => (isLabel(word) ? `\n${word}:` : all));
  return splitList(broken.replace(/(#\S+?)[,;|] ?/g, '$1\n'), '\n').map((line) => line.replace(BULLET, ''));
}

/** A line's label or time, and its other words. */
function labelled(line: string): [label: string, words: string] {
  if (isLabel(line) && !/#\S+\s/.test(line)) return [line, ''];
  for (const pattern of [BEFORE, AFTER]) {
    const [all = '', ...found] = pattern.exec(line) ?? [];
    const label = found.find(Boolean)?.trim() ?? '';
    if (label && (isLabel(label) || (/\d:\d|\d ?[ap]m/i.test(label) && parseClock(label))))
      return [label, (pattern === BEFORE ? line.slice(all.length) : line.slice(0, -all.length)).trim()];
  }
  return ['', line];
}

const saysNothing = (words: string) => !/[^\s,;|]/.test(words) || parseYesNo(words) !== null || is(words, 'missed');

/** The lines that share a label are one meal. A label on a line of its own holds for those under it. */
export function mealsIn(cell: string, isOneFood = false): CellMeal[] {
  const text = unescapeXml(cell).trim();
  if (isOneFood) return saysNothing(text) ? [] : [{ words: text, clock: null }];
  const meals = new Map<string, string[]>();
  let above = '';
  for (const [label, words] of linesOf(text).map(labelled)) {
    if (!words) above = label;
    if (saysNothing(words)) continue;
    const key = (label || above).toLowerCase();
    const lines = meals.get(key) ?? [];
    if (lines.push(words.replace(/\s*\|\s*/g, ', ')) === 1) meals.set(key, lines);
  }
  return [...meals].map(([label, lines]) => ({
    words: listOf(lines),
    clock: label ? (parseClock(label) ?? partOfDayIn(label)) : null,
  }));
}
