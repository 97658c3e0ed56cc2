import {
  CHIP_LABEL_LIMIT,
  chipNamed,
  chipSchema,
  englishName,
  nameKey,
  offeredChips,
  type Chip,
} from '../records/chip';
import type { Writer } from '../store/writer';
import { amend } from './amend';

export type LabelProblem = 'empty' | 'tooLong' | 'taken';

export function labelProblem(chips: readonly Chip[], label: string, ownId?: string): LabelProblem | null {
  if (!label.trim()) return 'empty';
  if (label.trim().length > CHIP_LABEL_LIMIT) return 'tooLong';
  // A renamed chip may not take a deleted one's name either: two histories would read as one.
  const others = (ownId ? chips.filter((chip) => !chip.mergedInto) : offeredChips(chips)).filter(
    ({ id }) => id !== ownId,
  );
  return chipNamed(others, label) ? 'taken' : null;
}

/** A chip at the end of the list. Under the name of a deleted one, that one returns with its history. */
export function newChip(chips: readonly Chip[], id: string, label: string, digestionHours: number): Chip {
  const deleted = chipNamed(
    chips.filter((chip) => chip.archived && !chip.mergedInto),
    label,
  );
  const sortOrder = Math.max(0, ...chips.map((chip) => chip.sortOrder)) + 1;
  return chipSchema.parse({ type: 'chip', id: deleted?.id ?? id, label, digestionHours, sortOrder });
}

/** Meals from before `now` keep the hours that they had. */
export function withHours(chip: Chip, digestionHours: number, now: number): Chip {
  if (digestionHours === chip.digestionHours) return chip;
  const formerHours = [...(chip.formerHours ?? []), { hours: chip.digestionHours, until: now }];
  return { ...chip, digestionHours, formerHours };
}

/** The chips whose place changes when one moves up (-1) or down (1) among those on offer. */
export function moveChip(chips: readonly Chip[], chipId: string, step: -1 | 1): Chip[] {
  const order = offeredChips(chips);
  const from = order.findIndex(({ id }) => id === chipId);
  order.splice(Math.max(0, from + step), 0, ...order.splice(from, 1));
  return order.flatMap((chip, sortOrder) => (chip.sortOrder === sortOrder ? [] : { ...chip, sortOrder }));
}

/** A merged chip's twins were merged with it. */
const isSameMerged = (a: Chip, b: Chip) =>
  a.mergedInto === b.mergedInto && nameKey(englishName(a)) === nameKey(englishName(b));

export function mergedChips(chips: readonly Chip[]): Chip[] {
  const merged = chips.filter(({ mergedInto }) => mergedInto);
  return merged.filter((chip) => merged.find((other) => isSameMerged(chip, other)) === chip);
}

/** Gives a merged chip its history back. Check `label` first: under a name that is taken, it would be a twin. */
export async function separateChip(writer: Writer, chip: Chip, label = chip.label): Promise<void> {
  for (const merged of (await writer.profile()).chips.filter((other) => isSameMerged(chip, other)))
    await amend(writer, merged, { ...merged, label, mergedInto: null });
}
