// The tables of triggers and food tests. They speak to the doctor, of the patient.
import { plural, t } from '@lingui/core/macro';
import { comparisonSentence, delaySentence } from '../../evidence/counts/messages';
import type { NameOf } from '../../evidence/foods/names';
import {
  cannotBeJudged,
  doubtSentence,
  evidenceWord,
  factorComparisonSentence,
  factorName,
  findingSentence,
  linkWords,
  sourcesSentence,
} from '../../evidence/triggers/messages';
import {
  DAYS_NEEDED,
  standsOut,
  type Analysis,
  type RatedFood,
  type UnratedFood,
} from '../../evidence/triggers/result';
import type { Job } from '../../job';
import { capitalised } from '../../text/capitalised';
import { formatDate, formatNumber, formatSigned } from '../../text/format';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { TYPE } from '../pdf/style';
import { startTable, type Cell, type Column } from '../pdf/table';

/** Typed meals bring dozens of foods. Past this many rows, those with no link are only named. */
const MOST_ROWS = 12;

function finding(food: RatedFood, nameOf: NameOf): Cell {
  const { evidence, link, doubt, scoredOn } = food;
  const scoring = {
    events: null,
    delay: t`The score counts entries and check-ins in the delay that was found.`,
    anyKind: t`The score counts symptoms, check-ins and stools with no type too.`,
  };
  const notes: Cell = [
    standsOut(food) && sourcesSentence(food, nameOf),
    doubt && doubtSentence(doubt, nameOf),
    scoring[scoredOn],
  ].flatMap((sentence): Cell => (sentence ? [[sentence, TYPE.small]] : []));
  if (evidence === 'unlikely') return [[t`No sign of a link.`, TYPE.quiet], ...notes];
  if (cannotBeJudged(food)) return [[findingSentence(food), TYPE.quiet], ...notes];
  if (!link)
    return standsOut(food)
      ? [[t`The model finds a link that no single count shows.`, TYPE.body], ...notes]
      : [[t`No clear link.`, TYPE.quiet], ...notes];
  const symptoms = linkWords(link);
  if (!standsOut(food)) return [[t`Only a weak hint of ${symptoms}.`, TYPE.quiet], ...notes];
  const linked = food.needsLargePortion
    ? t`Linked to ${symptoms}, mainly after large portions.`
    : t`Linked to ${symptoms}.`;
  return [
    [[linked, delaySentence(link[0].delay)].join(' '), TYPE.body],
    [comparisonSentence(link[0]), TYPE.small],
    ...notes,
  ];
}

export function* drawTriggers(flow: Flow, { analysis, foodNames }: Report): Job<void> {
  const foodName: NameOf = (id) => foodNames.get(id) ?? id;
  if (!analysis) return;
  const { loggedDays, triggers, range } = analysis;
  const lastDay = formatDate(range.to);
  const aside = plural(loggedDays, {
    one: `From # logged day in the 12 months to ${lastDay}`,
    other: `From # logged days in the 12 months to ${lastDay}`,
  });
  const rows = triggers.filter((food, place) => place < MOST_ROWS || standsOut(food));
  flow.heading(t`Possible food triggers`, { aside, follows: 80 });
  if (loggedDays < DAYS_NEEDED)
    flow.paragraph(t`Foods are rated from ${DAYS_NEEDED} logged days, and these months have ${loggedDays}.`);
  else if (rows.length) yield* drawTable(flow, rows, foodName);
  else flow.paragraph(t`No food was logged often enough to be rated.`);
  for (const sentence of remarks(analysis, triggers.slice(rows.length), foodName))
    flow.paragraph(sentence, TYPE.body, 1);
  flow.y += 2;
  if (rows.length)
    flow.paragraph(
      t`Score: the share of abnormal entries (Bristol 1–2 or 5–7, pain, or strong gas) while the food was being digested, minus the share at other times. With and Without: the number of entries on each side. Foods are ranked by the evidence from a model of the whole diary, not by the score. These are associations in self-reported data, and not a diagnosis.`,
      TYPE.small,
      0,
    );
}

const foodHeading = () => t({ message: 'Food', context: 'column' });

function* drawTable(flow: Flow, foods: RatedFood[], nameOf: NameOf): Job<void> {
  const names = foods.map(({ foodId }) => capitalised(nameOf(foodId)));
  const columns: Column[] = [
    { title: foodHeading(), width: 70, holds: names },
    { title: t`Evidence`, width: 46, holds: foods.map(({ evidence }) => evidenceWord(evidence)) },
    { title: t`Score`, width: 36, align: 'right' },
    { title: t`95% interval`, width: 64 },
    { title: t({ message: 'With', comment: 'Entries with the food' }), width: 33, align: 'right' },
    { title: t({ message: 'Without', comment: 'Entries without the food' }), width: 43, align: 'right' },
    { title: t`What the diary shows` },
  ];
  const table = startTable(flow, columns, 2.5);
  for (const [index, food] of foods.entries()) {
    yield index / foods.length;
    const style = standsOut(food) ? TYPE.strong : TYPE.body;
    const [from, to] = [formatSigned(food.scoreRange.low), formatSigned(food.scoreRange.high)];
    table.row([
      [[names[index] ?? '', style]],
      [[evidenceWord(food.evidence), style]],
      [[formatSigned(food.score), style]],
      [[t`${from} to ${to}`, TYPE.small]],
      [[formatNumber(food.eventsWith), TYPE.body]],
      [[formatNumber(food.eventsWithout), TYPE.body]],
      finding(food, nameOf),
    ]);
  }
  flow.rule();
  flow.y += 5;
}

function remarks({ triggers, unrated, factors, leftOutDays }: Analysis, rest: RatedFood[], nameOf: NameOf): string[] {
  const groups: [string, (foods: string) => string][] = [
    ['unclear', (foods) => t`Also with no clear link: ${foods}.`],
    ['unlikely', (foods) => t`Also with no sign of a link: ${foods}.`],
    ['fewWith', (foods) => t`Too few entries after the food to rate: ${foods}.`],
    ['fewWithout', (foods) => t`Active at nearly every entry, so not rated: ${foods}.`],
    ['coeliac', (foods) => t`Not rated, as the patient reports coeliac disease: ${foods}.`],
  ];
  const groupOf = (food: RatedFood | UnratedFood) => ('reason' in food ? food.reason : food.evidence);
  const sentences = groups.flatMap(([group, sentence]) => {
    const foods = [...rest, ...unrated].filter((food) => groupOf(food) === group);
    return foods.length ? sentence(foods.map(({ foodId }) => nameOf(foodId)).join(', ')) : [];
  });
  for (const factor of factors) {
    const [name, rating] = [factorName(factor.id), evidenceWord(factor.evidence)];
    sentences.push([t`${name}, link with symptoms: ${rating}.`, factorComparisonSentence(factor)].join(' '));
  }
  if (leftOutDays)
    sentences.push(
      plural(leftOutDays, {
        one: 'The patient left # day out of this analysis.',
        other: 'The patient left # days out of this analysis.',
      }),
    );
  if (triggers.some((food) => food.parts.includes('gluten') && standsOut(food)))
    sentences.push(t`The app advises the patient to ask for a coeliac test before cutting out gluten.`);
  return sentences;
}

export function drawFoodTests(flow: Flow, { tests }: Report): void {
  if (!tests.length) return;
  flow.heading(t`Food tests`, { follows: 70 });
  const columns: Column[] = [
    { title: foodHeading(), width: 70, holds: tests.map(({ food }) => capitalised(food)) },
    { title: t`Dates`, width: 76 },
    { title: t`Result and design` },
  ];
  const table = startTable(flow, columns, 2.5);
  for (const { food, range, account } of tests) {
    const [from, to] = [formatDate(range.from), formatDate(range.to)];
    table.row([[[capitalised(food), TYPE.strong]], [[t`${from} to\n${to}`, TYPE.body]], [[account, TYPE.body]]]);
  }
}
