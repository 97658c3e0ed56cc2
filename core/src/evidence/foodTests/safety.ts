import { BUILT_IN_CHIPS, chipName, type Chip } from '../../diary/records/chip';
import type { FoodTest } from '../../diary/records/foodTest';
import type { Diagnosis } from '../../diary/records/settings';
import type { Profile } from '../../diary/slice';
import { chipIdOf, newestFirst } from './plan';

/** A yes to any of these rules a test out. */
const RISKS = ['allergy', 'flare', 'pregnant', 'child', 'eating', 'bleeding'] as const;

export type Question = (typeof RISKS)[number] | 'alcohol' | 'gluten' | 'coeliacRuledOut';
export type Answers = Partial<Record<Question, boolean>>;
export type Barrier = (typeof RISKS)[number] | 'alcohol' | 'coeliac' | 'coeliacUntested';

/** What a food contains, where the app can tell. Undefined has to be asked. */
export type Contents = Pick<Answers, 'alcohol' | 'gluten'>;

/** `recognised` holds the built-in chips that the chip's name implies, as "beer" implies alcohol and gluten. */
export function contentsOf(chip: Chip, recognised: readonly string[]): Contents {
  const asBuiltIn = BUILT_IN_CHIPS.some((builtIn) => builtIn.id === chip.id && chipName(builtIn) === chipName(chip));
  const has = (part: string) => chip.id === part || recognised.includes(part) || (asBuiltIn ? false : undefined);
  // Wheat is among the commonest FODMAP foods, so avoiding them can mean avoiding gluten.
  return {
    alcohol: has('alcohol'),
    gluten: has('gluten') || (chip.id === 'fodmaps' || !asBuiltIn ? undefined : false),
  };
}

export const hasGluten = (contents: Contents, answers: Answers): boolean => contents.gluten ?? answers.gluten ?? false;

export function questionsFor(contents: Contents, answers: Answers): Question[] {
  return [
    ...(['alcohol', 'gluten'] as const).filter((part) => contents[part] === undefined),
    ...(hasGluten(contents, answers) ? (['coeliacRuledOut'] as const) : []),
    ...RISKS,
  ];
}

/** What rules the test out, going by the answers so far. */
export function barriersTo(contents: Contents, answers: Answers, diagnoses: readonly Diagnosis[]): Barrier[] {
  const barriers: Barrier[] = [];
  if (contents.alcohol ?? answers.alcohol) barriers.push('alcohol');
  if (hasGluten(contents, answers)) {
    if (diagnoses.includes('coeliac')) barriers.push('coeliac');
    else if (answers.coeliacRuledOut === false) barriers.push('coeliacUntested');
  }
  return [...barriers, ...RISKS.filter((risk) => answers[risk])];
}

/** A diagnosis can be added while a test runs, and a file can bring in a test that was never allowed. */
export const barrierToContinuing = (test: FoodTest, diagnoses: readonly Diagnosis[]): Barrier | undefined =>
  barriersTo(
    { alcohol: test.chipId === 'alcohol', gluten: test.hasGluten || test.chipId === 'gluten' },
    {},
    diagnoses,
  )[0];

/** The latest test of this food that was stopped for strong symptoms. */
export const stoppedForSymptoms = (chip: Chip, { chips, foodTests }: Profile): FoodTest | undefined =>
  newestFirst(foodTests).find((test) => test.stopReason === 'symptoms' && chipIdOf(test, chips) === chip.id);
