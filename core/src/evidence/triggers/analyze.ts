import { isLogged } from '../../diary/days';
import type { DiarySlice } from '../../diary/slice';
import { stage, type Job } from '../../job';
import { heldOut } from '../counts/heldOut';
import { linkOf, type Link } from '../counts/link';
import type { Catalogue } from '../foods/catalogue';
import type { Food } from '../foods/food';
import { hasEnded, latestTests } from '../foodTests/plan';
import { afterProgramme } from '../foodTests/programme/inList';
import { resultsOf } from '../foodTests/programme/results';
import { judge } from '../foodTests/verdict';
import { baselinesOf, type Baseline } from '../model/baseline';
import { shareBlame, type Finding } from '../model/blame';
import type { Suspect } from '../model/claim';
import { readSigns } from '../signs/read';
import { hoursAt } from '../study';
import { usualHoursOf } from '../usualHours';
import { confoundersOf } from './confounders';
import { foodStudyOf, type FoodStudy } from './entries';
import { EVIDENCE_ORDER, POSSIBLE } from './evidence';
import { factorsOf } from './factors';
import { poolFamilies, withFamilyDoubts } from './families';
import { unloggedIn } from './intakes';
import { needsLargePortion } from './largePortions';
import { rate, type Inquiry } from './rate';
import { DAYS_NEEDED, ENTRIES_NEEDED, type Analysis, type RatedFood, type UnratedFood } from './result';
import { entriesOfAnyKind, splitByFood } from './score';
import { isTapped, sidesOf, suspectOf } from './suspects';

export { catalogueFor } from '../foods/catalogue';
export { resultsOf };
export { foodDetail } from './detail';
export { analysisRange } from './result';

/** With fewer servings a food is no suspect, and an ingredient is not even listed. */
const FEWEST_SERVINGS = 3;

/** The trigger list for a slice of diary, which is always the same. Typed meals need `catalogueFor(slice)`. */
export function* analyze(slice: DiarySlice, catalogue?: Catalogue): Job<Analysis> {
  const study = yield* stage(0, 0.1, foodStudyOf(slice, catalogue));
  const loggedDays = study.days.filter(({ used }) => used).length;
  const summary = {
    range: slice.range,
    loggedDays,
    hasMeals: slice.meals.length > 0,
    leftOutDays: slice.checkIns.filter(({ leftOut }) => leftOut).length,
    leftOutLoggedDays: study.days.filter(isLogged).length - loggedDays,
  };
  if (loggedDays < DAYS_NEEDED) return { ...summary, triggers: [], unrated: [], factors: [] };

  const signs = yield* stage(0.1, 0.15, readSigns(study));
  const unlogged = unloggedIn(study);
  const baselines = yield* stage(0.15, 0.25, baselinesOf(signs, confoundersOf(study, unlogged)));

  const split = splitByFood(study.entries);
  const isOften = (food: Food, lists: FoodStudy['byFood']) =>
    (food.kind === 'chip' && split(food.id).withIt.of >= ENTRIES_NEEDED) ||
    (lists.get(food.id)?.length ?? 0) >= FEWEST_SERVINGS;
  // Unrated foods are suspects too, or their company would take the blame for them.
  const suspects = new Map<Food, Suspect>();
  for (const food of study.foods) {
    yield 0.25;
    if (isOften(food, food.kind === 'ingredient' ? study.byFood : study.tracesByFood))
      suspects.set(food, suspectOf(study, food, unlogged));
  }
  const blame = yield* stage(0.25, 0.85, shareBlame([...suspects.values()], baselines));
  const findings = new Map([...suspects.keys()].map((food, index) => [food, blame.findings[index] as Finding]));
  const standings = poolFamilies(study, findings, (food) => isOften(food, study.byFood));
  const inquiry = inquiryOf(study, findings, catalogue);

  const start = study.days[0]?.start ?? 0;
  const tests = latestTests(slice);
  const listed = study.foods.filter((food) => {
    if (food.kind === 'chip' && isTapped(study, food))
      return split(food.id).withIt.of || study.byFood.get(food.id)?.some((each) => hoursAt(each) >= start);
    const standing = standings.get(food);
    if (!standing || !isOften(food, study.byFood)) return false;
    // The members of a family are shown under its name, and "FODMAPs" is no answer where the groups are known.
    if ('within' in standing) return tests.has(food.id) || (food.kind !== 'ingredient' && food.id !== 'fodmaps');
    return food.id !== 'fodmaps' || standing.finding.chance >= POSSIBLE || tests.has(food.id);
  });

  const { table } = yield* stage(0.85, 0.85, resultsOf(slice, catalogue));
  const triggers: RatedFood[] = [];
  const unrated: UnratedFood[] = [];
  for (const [index, food] of listed.entries()) {
    const progress = 0.85 + (0.15 * index) / listed.length;
    yield progress;
    const [standing, suspect, test] = [standings.get(food), suspects.get(food), tests.get(food.id)];
    const finding = standing && !('within' in standing) ? standing.finding : undefined;
    const link = finding ? yield* stage(progress, progress, linkFor(study, food, finding, baselines)) : null;
    const isJudged = test && test.startDay >= slice.range.from && hasEnded(test, slice.range.to);
    const row = rate(inquiry, {
      food,
      split: split(food.id),
      standing,
      link,
      needsLargePortion:
        !!suspect &&
        !!finding &&
        finding.chance >= POSSIBLE &&
        needsLargePortion(suspect, study.byFood.get(food.id) ?? [], finding, baselines, blame.all),
      verdict: isJudged ? yield* stage(progress, progress, judge(test, slice)) : undefined,
    });
    if ('reason' in row) unrated.push(row);
    else triggers.push(row);
  }
  const rank = ({ evidence }: RatedFood) => EVIDENCE_ORDER.indexOf(evidence);
  const ranked = withFamilyDoubts(triggers)
    .map((row) => afterProgramme(row, table))
    .sort((a, b) => rank(a) - rank(b) || b.chance - a.chance);
  yield 1;
  return { ...summary, triggers: ranked, unrated, factors: factorsOf(study, inquiry.entries, baselines, blame) };
}

/** The chips, and any food with at least this chance, are worth telling apart from another. */
const RIVAL = 0.03;

function inquiryOf(study: FoodStudy, findings: Map<Food, Finding>, catalogue: Catalogue | undefined): Inquiry {
  const rivals = [...findings]
    .filter(([food, { chance }]) => chance >= RIVAL || (food.kind === 'chip' && isTapped(study, food)))
    .sort((a, b) => b[1].chance - a[1].chance);
  return {
    study,
    entries: entriesOfAnyKind(study),
    rivals: rivals.map(([food]) => food),
    otherSource: (part, ingredient) =>
      catalogue?.testFoodsFor(part).find(({ food, hasGluten }) => food !== ingredient && !hasGluten)?.food ?? null,
  };
}

function* linkFor(study: FoodStudy, food: Food, finding: Finding, baselines: Baseline[]): Job<Link | null> {
  const standsOut = finding.chance >= POSSIBLE;
  // A hint that the diary barely supports would only plant a doubt.
  if (!standsOut && (finding.logFactor <= Math.LN2 || finding.chance < POSSIBLE / 3)) return null;
  const sides = sidesOf(study, food.id);
  const link = yield* linkOf(finding.delays[0], baselines, sides);
  if (!link || 'ticked' in sides) return link;
  const [first, ...others] = link;
  const { series } = baselines.find(({ series: { sign } }) =>
    [sign.rise, sign.fall].includes(first.change),
  ) as Baseline;
  yield 0;
  return [heldOut(first, series, sides.meals, usualHoursOf(food.id, food.digestionHours)), ...others];
}
