import { CHIP_LABEL_LIMIT, DEFAULT_DIGESTION_HOURS, type Chip } from '../../diary/records/chip';
import type { Consumption } from '../../diary/records/consumption';
import { validate, type DiaryRecord } from '../../diary/records/types';
import type { Profile } from '../../diary/slice';
import type { Job } from '../../job';
import { chipsFor } from '../../food/chipsFor';
import { Definitions } from './definitions';
import { checkEntries } from './problems';
import type { Entry, Meal, Reading } from './reading';
import { plain } from './table';

const STEP_MEALS = 25;

/** One food of the files, and the chips that it will count as. */
export interface FoodMatch {
  /** As first written. */
  words: string;
  times: number;
  chipIds: string[];
  /** Neither the vocabulary nor one of the user's chips knows it. */
  unknown: boolean;
  /** It becomes a chip of its own as well. */
  ownChip: boolean;
}

/** Everything that the files would add to an empty diary. */
export interface Plan {
  entries: Entry[];
  definitions: DiaryRecord[];
}

/** The files' foods, the most frequent first, with the chips that are suggested for each. */
export function* matchFoods(meals: readonly Meal[], profile: Profile): Job<FoodMatch[]> {
  const definitions = new Definitions(profile);
  const matches = new Map<string, FoodMatch>();
  for (const [index, { foods }] of meals.entries()) {
    for (const words of foods) {
      const match = matches.get(plain(words));
      if (match) {
        match.times++;
        continue;
      }
      const [known, chip] = [chipsFor(words), definitions.existingChip(words)];
      const chipIds = [...new Set([...(known ?? []), ...(chip && !chip.archived ? [chip.id] : [])])];
      matches.set(plain(words), { words, times: 1, chipIds, unknown: !known && !chip, ownChip: false });
    }
    if (index % STEP_MEALS === 0) yield index / meals.length;
  }
  return [...matches.values()].sort((a, b) => b.times - a.times);
}

/** One consumption for each chip of a meal, and one for the foods that have none. Each keeps its foods' words. */
function consumptionsOf({ id, when, foods, recalled }: Meal, chipsOf: Map<string, Chip[]>): Consumption[] {
  const wordsBy = new Map<Chip | null, string[]>();
  for (const words of foods) {
    const chips = chipsOf.get(plain(words));
    for (const chip of chips?.length ? chips : [null]) wordsBy.set(chip, [...(wordsBy.get(chip) ?? []), words]);
  }
  // Numbered, not named by chip, so that the meal is known again whatever chips it was given.
  return [...wordsBy].map(([chip, words], index) =>
    validate({
      type: 'consumption',
      id: `${id}.${index}`,
      chipId: chip?.id ?? null,
      at: when.at,
      offset: when.offset,
      hours: chip?.digestionHours ?? DEFAULT_DIGESTION_HOURS,
      recalled,
      approximate: when.approximate || recalled,
      words: words.join(', '),
    }),
  );
}

export function* planImport(reading: Reading, matches: readonly FoodMatch[], profile: Profile): Job<Plan> {
  const definitions = new Definitions(profile);
  const chipsOf = new Map<string, Chip[]>();
  for (const { words, chipIds, ownChip } of matches) {
    const chips = chipIds.flatMap((id) => definitions.withId(id) ?? []);
    if (ownChip) chips.push(definitions.chip(words.slice(0, CHIP_LABEL_LIMIT).trim()));
    chipsOf.set(plain(words), [...new Set(chips)]);
  }
  const entries = [...reading.entries];
  let records = entries.length;
  for (const [index, meal] of reading.meals.entries()) {
    const [first, ...others] = consumptionsOf(meal, chipsOf);
    checkEntries((records += 1 + others.length));
    if (first) entries.push([first, ...others]);
    if (index % STEP_MEALS === 0) yield index / reading.meals.length;
  }
  return { entries, definitions: [...reading.definitions, ...definitions.made] };
}
