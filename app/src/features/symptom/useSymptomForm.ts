import { amend } from '@gut-diary/core/diary/edits/amend';
import { isNoteTooLong } from '@gut-diary/core/diary/edits/note';
import { nameTyped, symptomsFrom, type SymptomAnswers } from '@gut-diary/core/diary/edits/symptoms';
import { SYMPTOM_NAME_LIMIT, symptomName } from '@gut-diary/core/diary/records/symptom';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useDraft } from '@/state/draft';
import type { Opened } from '@/state/sheets';
import { useWhen } from '@/state/when';

interface Answers extends SymptomAnswers {
  /** A word of the user's own, or null while its field is closed. */
  typed: string | null;
  typedSeverity: number | null;
  /** The details are open, so a strength no longer saves by itself. */
  isUnfolded: boolean;
}

const BLANK: Answers = {
  picked: [],
  typed: null,
  typedSeverity: null,
  minutes: null,
  site: null,
  note: '',
  isUnfolded: false,
};

export type SymptomForm = ReturnType<typeof useSymptomForm>;

export function useSymptomForm(request: Opened<'symptom'>, offered: readonly string[]) {
  const { symptom: original } = request;
  const when = useWhen(request, original);
  const [hasTried, setHasTried] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const draft = useDraft<Answers>(
    request,
    original
      ? { ...BLANK, ...original, picked: [{ name: original.name, severity: original.severity }], isUnfolded: true }
      : BLANK,
  );
  const answers = draft.value;

  function listOf({ picked, typed, typedSeverity }: Answers) {
    const name = nameTyped(typed ?? '', offered);
    if (!name || picked.some((each) => each.name === name)) return picked;
    return [...picked, { name, severity: typedSeverity }];
  }
  const list = listOf(answers);
  const isNameTooLong = list.some(({ name }) => name.length > SYMPTOM_NAME_LIMIT);
  const isRated = list.length > 0 && list.every(({ severity }) => severity !== null);
  /** The one whose strength is being asked. */
  const asked = list.find(({ severity }) => severity === null) ?? list.at(-1);

  // What a file gave no strength can stay without one.
  const lacksStrength = (picked: typeof list) =>
    original?.severity !== null && picked.some(({ severity }) => severity === null);

  /** True once it is stored. */
  async function save(given = answers): Promise<boolean> {
    const picked = listOf(given);
    if (!picked.length || lacksStrength(picked)) {
      setHasTried(true);
      return false;
    }
    if (isNameTooLong || when.isFuture || isNoteTooLong(given.note, original?.note)) return false;
    const symptoms = symptomsFrom(original?.id ?? request.id, when.moment, { ...given, picked });
    const untimed = Boolean(original?.untimed) && when.moment.at === original?.at;
    const write = (writer: Writer) =>
      original ? amend(writer, original, { ...original, ...symptoms[0], untimed }) : writer.put(symptoms);
    setIsSaving(true);
    const isSaved = await draft.save(write, when.saved(picked.map(({ name }) => symptomName(name)).join(', ')));
    setIsSaving(isSaved);
    return isSaved;
  }

  // An edit is of one symptom, which keeps its strength under another name.
  const kept = original ? (asked?.severity ?? original.severity) : null;

  return {
    answers,
    list,
    asked,
    when,
    draft,
    isNameTooLong,
    needsSave: answers.isUnfolded || (isRated && !isSaving),
    error: !hasTried
      ? null
      : !list.length
        ? t`Choose a symptom first.`
        : lacksStrength(list)
          ? t`Choose a strength to save this.`
          : null,
    save: () => save(),

    toggle(name: string) {
      setHasTried(false);
      const others = answers.picked.filter((each) => each.name !== name);
      if (original) draft.change({ picked: [{ name, severity: kept }], typed: null });
      else
        draft.change({
          picked: others.length < answers.picked.length ? others : [...others, { name, severity: null }],
        });
    },

    type: (typed: string | null) =>
      draft.change({ typed, ...(original && { picked: [] }), ...((original || !typed) && { typedSeverity: kept }) }),

    /** The last strength saves, unless the details are open. True once it is stored. */
    async rate(severity: number): Promise<boolean> {
      if (isSaving) return false;
      if (!asked) return save();
      const change = answers.picked.includes(asked)
        ? { picked: answers.picked.map((each) => (each === asked ? { ...each, severity } : each)) }
        : { typedSeverity: severity };
      draft.change(change);
      const given = { ...answers, ...change };
      return !answers.isUnfolded && listOf(given).every((each) => each.severity !== null) && save(given);
    },
  };
}
