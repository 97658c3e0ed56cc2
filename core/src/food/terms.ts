import type { BuiltInChipId } from '../diary/records/chip';

/** Foods by the chips that a usual portion has. Each list is in the singular, separated by commas. */
export type Terms = readonly (readonly [chips: readonly BuiltInChipId[], foods: string])[];

/** The words that change what the foods around them mean. */
export interface Qualifiers {
  /** Anywhere in a food's name, these take a chip away. */
  freeOf: Partial<Record<BuiltInChipId, string>>;
  /** The next food was left out. */
  without: string;
  /** Before one of `milky`, these take its lactose away. */
  plants: string;
  milky: string;
  /** Before one of `starchy`, these take its gluten away. */
  flours: string;
  starchy: string;
  /** Eaten by the spoonful: too little to count, whatever it is made from. */
  condiments: string;
}
