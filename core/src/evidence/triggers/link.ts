import { shareOf, tally } from '../stats/proportions';
import type { Claim } from './blame';
import { loggedWhenEaten, showsDelay } from './intakes';
import { follows, observationsOf, type Observation } from './measures';
import type { Outcome, OutcomeName } from './outcomes';
import type { Link, Measure, Symptom } from './result';
import type { Study } from './study';

/** The outcomes that speak for each symptom, and whether they rise or fall with it. */
const SIGNS: [Symptom, OutcomeName[], direction: 1 | -1][] = [
  ['looser', ['form'], 1],
  ['harder', ['form'], -1],
  ['gas', ['gasIntensity', 'gasRate'], 1],
  ['pain', ['pain', 'dailyPain'], 1],
  ['bloating', ['dailyBloating'], 1],
  ['moreStools', ['stoolRate'], 1],
  ['urgency', ['urgency'], 1],
];

/** In standard errors: the least for a first symptom to be named, and for further ones. */
const [HINT, CLEAR] = [1.5, 2];

/** Returns the way to put a food's claim into plain terms: which symptoms, how long after, and how often. */
export function linksIn(study: Study, outcomes: Outcome[]): (chipId: string, claim: Claim) => Link | null {
  const known = new Map<Measure, Observation[]>();
  const observations = (measure: Measure) =>
    known.get(measure) ?? known.set(measure, observationsOf(study, outcomes, measure)).get(measure) ?? [];
  // For someone whose stools are nearly all loose, "loose" would read 100% against 95%.
  const looser = shareOf(tally(observations('looser'), ({ hit }) => hit)) > 0.65 ? 'veryLoose' : 'looser';

  return (chipId, claim) => {
    const best = claim.delays.reduce((a, b) => (b.share > a.share ? b : a));
    const symptoms = SIGNS.map(([symptom, names, direction]) => {
      const sum = (values: number[]) =>
        outcomes.reduce((total, { name }, i) => total + (names.includes(name) ? (values[i] ?? 0) : 0), 0);
      return { symptom, clarity: (direction * sum(best.lean)) / Math.sqrt(sum(best.information)) || 0 };
    })
      .sort((a, b) => b.clarity - a.clarity)
      .filter(({ clarity }, rank) => rank < 3 && clarity >= (rank ? CLEAR : HINT))
      .map(({ symptom }) => symptom);
    if (!symptoms.length) return null;

    const delay = showsDelay(study, chipId) ? windowOf(claim) : null;
    const meals = loggedWhenEaten(study.byChip.get(chipId));
    const isAfter = ({ at, foods }: Observation) =>
      delay ? follows(meals, at, delay.fromHours, delay.toHours) : foods.includes(chipId);
    const count = (counted: Measure): Link => {
      const [withIt, without] = [
        { count: 0, of: 0 },
        { count: 0, of: 0 },
      ];
      for (const observation of observations(counted)) {
        const side = isAfter(observation) ? withIt : without;
        side.of++;
        side.count += Number(observation.hit);
      }
      return { symptoms, delay, counted, withIt, without };
    };
    // A shift from type 4 to 3 is real, yet makes no stool "hard": the next measure may show what the first cannot.
    for (const measure of [...symptoms, 'abnormal' as const]) {
      const link = count(measure === 'looser' ? looser : measure);
      if (link.without.of && shareOf(link.withIt) > shareOf(link.without)) return link;
    }
    return null;
  };
}

/** The hours in which the reaction is strong, around the average of the delays that the diary supports. */
function windowOf({ delays }: Claim): NonNullable<Link['delay']> {
  const peak = Math.exp(delays.reduce((sum, { share, exposure }) => sum + share * Math.log(exposure.delay), 0));
  const round = (hours: number) => (hours < 8 ? Math.round(hours) : Math.round(hours / 2) * 2);
  return { fromHours: peak < 2 ? 0 : round(peak / 2), toHours: round(peak * 2) };
}
