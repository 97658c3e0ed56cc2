import { comparisonSentence, delaySentence } from '../../evidence/counts/messages';
import {
  CANNOT_BE_JUDGED,
  cannotBeJudged,
  doubtSentence,
  EVIDENCE_WORDS,
  linkWords,
  stressComparisonSentence,
} from '../../evidence/triggers/messages';
import { DAYS_NEEDED, type Analysis, type RatedFood, type UnratedFood } from '../../evidence/triggers/result';
import type { Job } from '../../job';
import { capitalised } from '../../text/capitalised';
import { formatDate, formatNumber, formatSigned } from '../../text/format';
import type { Report } from '../gather';
import { words } from '../messages';
import type { Flow } from '../pdf/flow';
import { TYPE } from '../pdf/style';
import { startTable, type Cell, type Column } from '../pdf/table';

const text = words.triggers;

const LAYOUT: Omit<Column, 'title'>[] = [
  { width: 70 },
  { width: 46 },
  { width: 36, align: 'right' },
  { width: 64 },
  { width: 33, align: 'right' },
  { width: 43, align: 'right' },
  {},
];

const standsOut = ({ evidence }: RatedFood) => evidence === 'likely' || evidence === 'possible';

function finding(food: RatedFood): Cell {
  const { evidence, link, doubt, scoredOn } = food;
  const doubts: Cell = [doubt && doubtSentence(doubt), scoredOn !== 'events' && text.scoredOn[scoredOn]].flatMap(
    (sentence): Cell => (sentence ? [[sentence, TYPE.small]] : []),
  );
  if (evidence === 'unlikely') return [[text.noSign, TYPE.quiet], ...doubts];
  if (cannotBeJudged(food)) return [[CANNOT_BE_JUDGED, TYPE.quiet], ...doubts];
  if (!link) return [standsOut(food) ? [text.smallShift, TYPE.body] : [text.noLink, TYPE.quiet], ...doubts];
  if (!standsOut(food)) return [[text.weakHint(linkWords(link)), TYPE.quiet], ...doubts];
  const linked = `${text.linked(linkWords(link))} ${delaySentence(link[0].delay)}`;
  return [[linked, TYPE.body], [comparisonSentence(link[0]), TYPE.small], ...doubts];
}

export function* drawTriggers(flow: Flow, { analysis }: Report): Job<void> {
  if (!analysis) return;
  const { loggedDays, triggers, range } = analysis;
  flow.heading(text.title, { aside: text.aside(loggedDays, formatDate(range.to)), follows: 80 });
  if (loggedDays < DAYS_NEEDED) flow.paragraph(text.tooFewDays(loggedDays, DAYS_NEEDED));
  else if (triggers.length) yield* drawTable(flow, triggers);
  else flow.paragraph(text.noFoods);
  for (const sentence of remarks(analysis)) flow.paragraph(sentence, TYPE.body, 1);
  flow.y += 2;
  if (triggers.length) flow.paragraph(text.method, TYPE.small, 0);
}

function* drawTable(flow: Flow, foods: RatedFood[]): Job<void> {
  const names = foods.map(({ food }) => capitalised(food));
  const columns = text.columns.map((title, index) => ({ title, ...LAYOUT[index], holds: index ? [] : names }));
  const table = startTable(flow, columns, 2.5);
  for (const [index, food] of foods.entries()) {
    yield index / foods.length;
    const style = standsOut(food) ? TYPE.strong : TYPE.body;
    table.row([
      [[capitalised(food.food), style]],
      [[EVIDENCE_WORDS[food.evidence], style]],
      [[formatSigned(food.score), style]],
      [[text.interval(formatSigned(food.scoreRange.low), formatSigned(food.scoreRange.high)), TYPE.small]],
      [[formatNumber(food.eventsWith), TYPE.body]],
      [[formatNumber(food.eventsWithout), TYPE.body]],
      finding(food),
    ]);
  }
  flow.rule();
  flow.y += 5;
}

function remarks({ triggers, unrated, stress, leftOutDays }: Analysis): string[] {
  const sentences = (Object.keys(text.unrated) as UnratedFood['reason'][]).flatMap((reason) => {
    const foods = unrated.filter((food) => food.reason === reason).map(({ food }) => food);
    return foods.length ? `${text.unrated[reason]}: ${foods.join(', ')}.` : [];
  });
  if (stress) sentences.push(`${text.stress(EVIDENCE_WORDS[stress.evidence])} ${stressComparisonSentence(stress)}`);
  if (leftOutDays) sentences.push(text.leftOut(leftOutDays));
  if (triggers.some((food) => food.chipId === 'gluten' && standsOut(food))) sentences.push(text.coeliacTest);
  return sentences;
}

export function drawFoodTests(flow: Flow, { tests }: Report): void {
  if (!tests.length) return;
  flow.heading(words.foodTests.title, { follows: 70 });
  const names = tests.map(({ food }) => capitalised(food));
  const columns = words.foodTests.columns.map((title, index) => ({
    title,
    width: [70, 76][index],
    holds: index ? [] : names,
  }));
  const table = startTable(flow, columns, 2.5);
  for (const { food, range, account } of tests)
    table.row([
      [[capitalised(food), TYPE.strong]],
      [[words.foodTests.dates(formatDate(range.from), formatDate(range.to)), TYPE.body]],
      [[account, TYPE.body]],
    ]);
}
