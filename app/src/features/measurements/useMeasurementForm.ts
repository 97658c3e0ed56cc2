import { amend } from '@gut-diary/core/diary/edits/amend';
import {
  amountTyped,
  asTyped,
  measureTyped,
  offeredMeasures,
  usualUnit,
  type Typed,
} from '@gut-diary/core/diary/edits/measurements';
import { isNoteTooLong } from '@gut-diary/core/diary/edits/note';
import { amountText, measureLabel, unitSymbols } from '@gut-diary/core/diary/measures';
import { MEASURE_NAME_LIMIT, UNIT_LIMIT, type Measurement } from '@gut-diary/core/diary/records/measurement';
import { validate } from '@gut-diary/core/diary/records/types';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { useState } from 'react';
import { useDraft } from '@/state/draft';
import type { Opened } from '@/state/sheets';
import { useWhen } from '@/state/when';

interface Answers extends Omit<Typed, 'name' | 'unit'> {
  /** Null for a new measure of the user's own, which `word` names. */
  chosen: string | null;
  word: string;
  /** Null for the measure's usual one. */
  unit: string | null;
  note: string;
}

export type MeasurementForm = ReturnType<typeof useMeasurementForm>;

/** Takes the latest of each measure. */
export function useMeasurementForm(request: Opened<'measurement'>, latest: readonly Measurement[]) {
  const { measurement: original } = request;
  const when = useWhen(request, original);
  const [hasTried, setHasTried] = useState(false);
  const stored = original && asTyped(original);
  const draft = useDraft<Answers>(request, {
    chosen: original?.name ?? 'weight',
    word: '',
    number: stored?.number ?? '',
    pounds: stored?.pounds ?? '',
    bound: stored?.bound ?? null,
    unit: stored?.unit ?? null,
    note: original?.note ?? '',
  });
  const answers = draft.value;

  const offered = offeredMeasures(original ? [original, ...latest] : latest);
  const name = answers.chosen ?? measureTyped(answers.word, offered);
  const units = unitSymbols(name);
  const given = answers.unit !== null && (!units.length || units.includes(answers.unit)) ? answers.unit : null;
  const unit = given ?? usualUnit(name, latest);

  const typed: Typed = {
    name,
    unit: unit.trim(),
    bound: answers.bound,
    number: answers.number,
    pounds: answers.pounds,
  };
  // The fields round what they show, so an amount that was not touched stays as it is stored.
  const isUntouched =
    original && Object.entries(typed).every(([field, value]) => stored?.[field as keyof Typed] === value);
  const amount = isUntouched ? original : amountTyped(typed);
  const isNameTooLong = name.length > MEASURE_NAME_LIMIT;
  const isUnitTooLong = typed.unit.length > UNIT_LIMIT;

  /** True once it is stored. */
  async function save(): Promise<boolean> {
    setHasTried(true);
    if (!name || isNameTooLong || isUnitTooLong || typeof amount === 'string') return false;
    if (when.isFuture || isNoteTooLong(answers.note, original?.note)) return false;
    const { at, offset } = when.moment;
    const measurement = validate({
      ...original,
      ...amount,
      type: 'measurement',
      id: original?.id ?? request.id,
      name,
      at,
      offset,
      untimed: Boolean(original?.untimed) && at === original?.at,
      note: answers.note.trim(),
    });
    const write = (writer: Writer) => (original ? amend(writer, original, measurement) : writer.put([measurement]));
    return draft.save(write, when.saved(`${measureLabel(name)} ${amountText(measurement)}`));
  }

  return {
    answers,
    offered,
    name,
    unit,
    units,
    when,
    draft,
    isNameTooLong,
    isUnitTooLong,
    lacksName: hasTried && !name,
    problem: hasTried && typeof amount === 'string' ? amount : null,
    save,
    choose(chosen: string | null) {
      if (chosen === answers.chosen) return;
      setHasTried(false);
      const kept = chosen === stored?.name ? stored : undefined;
      draft.change({ chosen, unit: kept?.unit ?? null, bound: kept?.bound ?? null });
    },
  };
}
