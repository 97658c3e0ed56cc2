// What a test is of, where that is a suspect from typed meals, and the real food that stands for it.
import { plural, t } from '@lingui/core/macro';
import { CHIP_LABEL_LIMIT, chipSchema, type Chip } from '../../diary/records/chip';
import { isFodmapGroup } from '../../food/components';
import type { TestFood } from '../../food/knowledge';
import { formatNumber } from '../../text/format';
import type { Catalogue } from '../foods/catalogue';
import { typedFood } from '../foods/food';
import { namesIn } from '../foods/names';

/** Stands in for the chip that a FODMAP group or an ingredient lacks. It is never stored. */
export function asChip(foodId: string, chips: readonly Chip[], catalogue: Catalogue): Chip | undefined {
  if (!isFodmapGroup(foodId) && !catalogue.foodName(foodId)) return undefined;
  const label = namesIn(chips, catalogue)(foodId).slice(0, CHIP_LABEL_LIMIT);
  const { digestionHours } = typedFood(foodId, chips, catalogue);
  return chipSchema.safeParse({ type: 'chip', id: foodId, label, digestionHours }).data;
}

const FRACTIONS = new Map([
  [0.125, '⅛'],
  [0.25, '¼'],
  [0.5, '½'],
]);

function amountText(count: number, measure: TestFood['measure']): string {
  const amount = FRACTIONS.get(count) ?? formatNumber(count);
  // Half of something is written like one of it.
  const whole = Math.max(1, count);
  return {
    whole: count < 1 ? t`${amount} of one` : amount,
    slice: plural(whole, { one: `${amount} slice`, other: `${amount} slices` }),
    clove: plural(whole, { one: `${amount} clove`, other: `${amount} cloves` }),
    teaspoon: plural(whole, { one: `${amount} teaspoon`, other: `${amount} teaspoons` }),
    tablespoon: plural(whole, { one: `${amount} tablespoon`, other: `${amount} tablespoons` }),
    cup: plural(whole, { one: `${amount} cup`, other: `${amount} cups` }),
    glass: plural(whole, { one: `${amount} glass`, other: `${amount} glasses` }),
    pot: plural(whole, { one: `${amount} pot`, other: `${amount} pots` }),
    handful: plural(whole, { one: `${amount} handful`, other: `${amount} handfuls` }),
    gram: t`${amount} g`,
  }[measure];
}

/** "onion (¼ of one)". A food with gluten is named only where the safety questions allowed for it. */
export function portionText(foodId: string, catalogue: Catalogue, mayHaveGluten: boolean): string | undefined {
  const portion = catalogue.testFoodsFor(foodId).find(({ hasGluten }) => mayHaveGluten || !hasGluten);
  if (!portion) return undefined;
  const [food, amount] = [namesIn([], catalogue)(portion.food), amountText(portion.portions[1] ?? 1, portion.measure)];
  return t({ message: `${food} (${amount})`, comment: 'A portion, such as "onion (¼ of one)"' });
}
