import * as z from 'zod';
import { i18n } from '../../text/i18n';
import { flag, id, instant, record } from './fields';

export const CHIP_LABEL_LIMIT = 24;
export const MAX_DIGESTION_HOURS = 72;
export const DEFAULT_DIGESTION_HOURS = 12;

const hours = z.int().min(1).max(MAX_DIGESTION_HOURS);

export const chipSchema = record('chip', {
  /** Null for a built-in chip, whose name follows the language: see `chipName`. */
  label: z.string().trim().min(1).max(CHIP_LABEL_LIMIT).nullable().default(null),
  digestionHours: hours.default(DEFAULT_DIGESTION_HOURS),
  /** What they were before each change, the earliest first. An intake keeps its own hours, but a meal has none. */
  formerHours: z
    .array(z.object({ hours, until: instant }))
    .nullable()
    .default(null),
  sortOrder: z.number().default(1000),
  /** Deleted by the user: no longer offered, while its history keeps its name. */
  archived: flag,
  /** Its history counts as that of another chip. */
  mergedInto: id.nullable().default(null),
}).refine(({ id, label }) => label !== null || isBuiltIn(id), { path: ['label'], error: 'A food needs a name' });

export type Chip = z.output<typeof chipSchema>;

export const hoursAt = ({ formerHours, digestionHours }: Chip, at: number): number =>
  formerHours?.find(({ until }) => at < until)?.hours ?? digestionHours;

// Messages without Lingui's macros, which tools that only read records cannot expand.
const BUILT_IN = {
  gluten: [/* i18n */ { id: 'food.gluten', message: 'gluten' }, 24],
  lactose: [/* i18n */ { id: 'food.lactose', message: 'lactose' }, 8],
  fodmaps: [/* i18n */ { id: 'food.fodmaps', message: 'FODMAPs' }, 12],
  alcohol: [/* i18n */ { id: 'food.alcohol', message: 'alcohol' }, 12],
  coffee: [/* i18n */ { id: 'food.coffee', message: 'coffee' }, 6],
  spicy: [/* i18n */ { id: 'food.spicy', message: 'spicy' }, 12],
  fried: [/* i18n */ { id: 'food.fried', message: 'fried' }, 12],
  sugar: [/* i18n */ { id: 'food.sugar', message: 'sugar' }, 6],
} as const;

export type BuiltInChipId = keyof typeof BUILT_IN;

export function isBuiltIn(chipId: string): chipId is BuiltInChipId {
  return Object.hasOwn(BUILT_IN, chipId);
}

/** Stored only once edited, so a new device has nothing that could undo another's edits. */
export const BUILT_IN_CHIPS: readonly Chip[] = Object.entries(BUILT_IN).map(([id, [, digestionHours]], sortOrder) =>
  chipSchema.parse({ type: 'chip', id, digestionHours, sortOrder }),
);

export const builtInChip = (chipId: string): Chip | undefined => BUILT_IN_CHIPS.find(({ id }) => id === chipId);

/** For showing, in the current language and as it reads inside a sentence. */
export const chipName = ({ id, label }: Chip): string => label ?? (isBuiltIn(id) ? i18n._(BUILT_IN[id][0]) : id);

/** For files and for whatever devices must agree on: a built-in chip's name is the English one. */
export const englishName = ({ id, label }: Chip): string => label ?? (isBuiltIn(id) ? BUILT_IN[id][0].message : id);

/** Names that differ only in case or spacing are one name. */
export const nameKey = (name: string): string => name.normalize().toLowerCase().replace(/\s+/g, '');

/** The stored chips together with the unedited built-in ones, in the user's order. */
export function withBuiltIns(stored: readonly Chip[]): Chip[] {
  const byId = new Map([...BUILT_IN_CHIPS, ...stored].map((chip) => [chip.id, chip]));
  return [...byId.values()].sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
}

/** Those that the user can pick. */
export const offeredChips = (chips: readonly Chip[]): Chip[] =>
  chips.filter((chip) => !chip.archived && !chip.mergedInto);

/** A built-in chip answers to its English name too. */
export function chipNamed(chips: readonly Chip[], label: string): Chip | undefined {
  const wanted = nameKey(label);
  return chips.find(
    (chip) => nameKey(englishName(chip)) === wanted || (!chip.label && nameKey(chipName(chip)) === wanted),
  );
}

/** For each merged chip, the chip that its history now belongs to. */
export function mergeTargets(chips: readonly Chip[]): Map<string, string> {
  const next = new Map(chips.map((chip) => [chip.id, chip.mergedInto]));
  const targets = new Map<string, string>();
  for (const { id } of chips) {
    const path = [id];
    let step = next.get(id);
    for (; step && !path.includes(step); step = next.get(step)) path.push(step);
    // Two devices can merge a pair in opposite directions; the lowest id in such a ring survives.
    const target = step ? path.slice(path.indexOf(step)).sort()[0] : path.at(-1);
    if (target && target !== id) targets.set(id, target);
  }
  return targets;
}
