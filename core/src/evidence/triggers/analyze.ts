import { chipName } from '../../diary/records/chip';
import type { DiarySlice } from '../../diary/slice';
import { stage, type Job } from '../../job';
import { newcombe, shareOf } from '../stats/proportions';
import { doubtAbout, isInseparable } from './doubt';
import { EVIDENCE_ORDER, evidenceOf, POSSIBLE } from './evidence';
import { linksIn } from './link';
import { weighFoods } from './model';
import { DAYS_NEEDED, ENTRIES_NEEDED, type Analysis, type RatedFood, type UnratedFood } from './result';
import { splitByFood } from './score';
import { stressFactor } from './stress';
import { studyOf } from './study';

export { analysisRange } from './result';
export { foodDetail } from './detail';

/** The trigger list for a slice of diary. The same slice always gives the same list. */
export function* analyze(slice: DiarySlice): Job<Analysis> {
  const study = yield* stage(0, 0.05, studyOf(slice));
  const { range, chips, checkIns, settings } = slice;
  const loggedDays = study.days.filter(({ used }) => used).length;
  const summary = { range, loggedDays, leftOutDays: checkIns.filter(({ leftOut }) => leftOut).length };
  if (loggedDays < DAYS_NEEDED) return { ...summary, triggers: [], unrated: [], stress: null };

  yield 0.05;
  const split = splitByFood(study.entries);
  const logged = new Set(study.days.flatMap(({ consumptions }) => consumptions.map(({ chipId }) => chipId)));
  const eaten = chips.filter(({ id }) => logged.has(id) || split(id).withIt.of);
  // Unrated foods are suspects too, or their company would take the blame for them.
  const suspects = eaten.filter(
    ({ id }) => split(id).withIt.of >= ENTRIES_NEEDED || (study.byChip.get(id)?.length ?? 0) >= 3,
  );
  yield 0.05;
  const findings = yield* stage(0.05, 0.95, weighFoods(study, suspects));
  yield 0.95;
  const linkOf = linksIn(study, findings.outcomes);

  const triggers: RatedFood[] = [];
  const unrated: UnratedFood[] = [];
  for (const [index, chip] of eaten.entries()) {
    yield 0.95 + (0.05 * index) / eaten.length;
    const { withIt, without } = split(chip.id);
    const food = { chipId: chip.id, food: chipName(chip), eventsWith: withIt.of, eventsWithout: without.of };
    const finding = findings.foods.get(chip.id);
    if (chip.id === 'gluten' && settings.diagnoses.includes('coeliac')) unrated.push({ ...food, reason: 'coeliac' });
    else if (!finding || withIt.of < ENTRIES_NEEDED) unrated.push({ ...food, reason: 'fewWith' });
    else if (without.of < ENTRIES_NEEDED) unrated.push({ ...food, reason: 'fewWithout' });
    else {
      const { chance, claim } = finding;
      const evidence = evidenceOf(
        chance,
        claim.logFactor,
        loggedDays,
        chance >= POSSIBLE && isInseparable(study, chip),
      );
      triggers.push({
        ...food,
        evidence,
        chance,
        score: shareOf(withIt) - shareOf(without),
        scoreRange: newcombe(withIt, without),
        // A hint that the diary barely supports would only plant a doubt.
        link: claim.logFactor > Math.LN2 || chance >= POSSIBLE ? linkOf(chip.id, claim) : null,
        doubt: doubtAbout(study, chip, evidence),
      });
    }
  }
  const rank = ({ evidence }: RatedFood) => EVIDENCE_ORDER.indexOf(evidence);
  triggers.sort((a, b) => rank(a) - rank(b) || b.chance - a.chance);
  return { ...summary, triggers, unrated, stress: stressFactor(study, findings.stressLogFactor, loggedDays) };
}
