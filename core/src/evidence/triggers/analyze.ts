import { isLogged } from '../../diary/days';
import type { DiarySlice } from '../../diary/slice';
import { stage, type Job } from '../../job';
import { linkOf } from '../counts/link';
import { hasEnded, latestTests } from '../foodTests/plan';
import { judge } from '../foodTests/verdict';
import { baselinesOf } from '../model/baseline';
import { shareBlame } from '../model/blame';
import type { Suspect } from '../model/claim';
import { readSigns } from '../signs/read';
import { confoundersOf } from './confounders';
import { foodStudyOf } from './entries';
import { EVIDENCE_ORDER, POSSIBLE } from './evidence';
import { chancesUnlogged, timedIntakes } from './intakes';
import { rate } from './rate';
import { DAYS_NEEDED, ENTRIES_NEEDED, type Analysis, type RatedFood, type UnratedFood } from './result';
import { splitByFood } from './score';
import { stressFactor } from './stress';
import { sidesOf, suspectOf } from './suspects';

export { analysisRange } from './result';
export { foodDetail } from './detail';

/** The trigger list for a slice of diary. The same slice always gives the same list. */
export function* analyze(slice: DiarySlice): Job<Analysis> {
  const study = yield* stage(0, 0.05, foodStudyOf(slice));
  const { range, chips, checkIns } = slice;
  const loggedDays = study.days.filter(({ used }) => used).length;
  const leftOutDays = checkIns.filter(({ leftOut }) => leftOut).length;
  const summary = {
    range,
    loggedDays,
    leftOutDays,
    leftOutLoggedDays: study.days.filter(isLogged).length - loggedDays,
  };
  if (loggedDays < DAYS_NEEDED) return { ...summary, triggers: [], unrated: [], stress: null };

  const signs = yield* stage(0.05, 0.1, readSigns(study));
  const unlogged = chancesUnlogged(study);
  const confounders = confoundersOf(study, timedIntakes(study, study.slice.consumptions, unlogged));
  const baselines = yield* stage(0.1, 0.2, baselinesOf(signs, confounders));

  const split = splitByFood(study.entries);
  const logged = new Set(study.days.flatMap(({ consumptions }) => consumptions.map(({ chipId }) => chipId)));
  const eaten = chips.filter(({ id }) => logged.has(id) || split(id).withIt.of);
  // Unrated foods are suspects too, or their company would take the blame for them.
  const suspected = eaten.filter(
    ({ id }) => split(id).withIt.of >= ENTRIES_NEEDED || (study.byChip.get(id)?.length ?? 0) >= 3,
  );
  const suspects: Suspect[] = [];
  for (const chip of suspected) {
    yield 0.2;
    suspects.push(suspectOf(study, chip, unlogged));
  }
  const blame = yield* stage(0.2, 0.85, shareBlame(suspects, baselines));

  const tests = latestTests(slice);
  const triggers: RatedFood[] = [];
  const unrated: UnratedFood[] = [];
  for (const [index, chip] of eaten.entries()) {
    const progress = 0.85 + (0.15 * index) / eaten.length;
    yield progress;
    const finding = blame.findings[suspected.indexOf(chip)];
    // A hint that the diary barely supports would only plant a doubt.
    const hasHint = finding && (finding.logFactor > Math.LN2 || finding.chance >= POSSIBLE);
    const link = hasHint
      ? yield* stage(progress, progress, linkOf(finding.delays[0], baselines, sidesOf(study, chip.id)))
      : null;
    const test = tests.get(chip.id);
    const isJudged = test && test.startDay >= range.from && hasEnded(test, range.to);
    const verdict = isJudged ? yield* stage(progress, progress, judge(test, slice)) : undefined;
    const food = rate(study, { chip, split: split(chip.id), finding, link, verdict });
    if ('reason' in food) unrated.push(food);
    else triggers.push(food);
  }
  const rank = ({ evidence }: RatedFood) => EVIDENCE_ORDER.indexOf(evidence);
  triggers.sort((a, b) => rank(a) - rank(b) || b.chance - a.chance);
  yield 1;
  return { ...summary, triggers, unrated, stress: stressFactor(study, baselines, blame) };
}
