import {
  coursesAfter,
  deleted,
  DOSE_LIMIT,
  medicineProblem,
  needsDate,
  regimenOf,
  saveMedicine,
} from '@gut-diary/core/diary/edits/medicines';
import { MEDICINE_NAME_LIMIT, type Medicine } from '@gut-diary/core/diary/records/medicine';
import { changedFields } from '@gut-diary/core/diary/store/revise';
import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useAmendWithUndo, useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Chip, Choice } from '@/ui/Chip';
import { DateField } from '@/ui/DateField';
import { Field } from '@/ui/Field';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { ErrorText, Text } from '@/ui/Text';

export function MedicineSheet({ original, onClose }: { original: Medicine; onClose: () => void }) {
  const [save, amendWithUndo, today, { medicines }] = [useSave(), useAmendWithUndo(), useToday(), useProfile()];
  const sheet = useRef<SheetHandle>(null);
  const [medicine, setMedicine] = useState(original);
  const [tried, setTried] = useState(false);
  const change = (fields: Partial<Medicine>) => setMedicine({ ...medicine, ...fields });
  const { name, dose, startDay, stopDay } = medicine;
  // A course that is over is being corrected, not changed.
  const isRunning = regimenOf(original, today) === 'daily' && (original.startDay ?? today) < today;
  const [chosenFrom, setFrom] = useState(today);
  const isDated = isRunning && needsDate(original, medicine);
  const from = isDated ? chosenFrom : '';
  const [course, next] = coursesAfter(original, medicine, from);
  const others = medicines.filter(({ id }) => id !== original.id);
  const problem = medicineProblem(course, others) ?? (next ? medicineProblem(next, others) : null);
  const isNew = !original.name;

  async function submit() {
    setTried(true);
    if (!problem && (await save((writer) => saveMedicine(writer, original, medicine, from), t`Medicine saved`)))
      sheet.current?.close();
  }

  async function remove() {
    if (await amendWithUndo(original, deleted(original), t`Medicine deleted`)) sheet.current?.close();
  }

  const nameProblems = {
    noName: t`Enter the medicine’s name.`,
    duplicate: t`This medicine is already listed with that dose.`,
  };
  const taken = t({ message: 'Taken', comment: 'How often a medicine is taken' });

  return (
    <Sheet
      ref={sheet}
      title={isNew ? t`Add a medicine` : t`Edit medicine`}
      onClose={onClose}
      unsaved={changedFields(original, medicine).length > 0}
      footer={<Button large label={t`Save`} onPress={submit} />}
    >
      <Field
        label={t`Name`}
        value={name}
        maxLength={MEDICINE_NAME_LIMIT}
        autoCorrect={false}
        error={tried && problem && problem !== 'stopsBeforeStart' ? nameProblems[problem] : null}
        onChangeText={(name) => change({ name })}
      />
      <Field
        label={t`Dose (optional)`}
        placeholder={t`Such as 2 mg`}
        value={dose}
        maxLength={Math.max(DOSE_LIMIT, original.dose.length)}
        autoCapitalize="none"
        onChangeText={(dose) => change({ dose })}
      />
      <Labelled label={taken}>
        <Choice
          fill
          label={taken}
          options={[
            { value: 'asNeeded', label: t`As needed` },
            { value: 'daily', label: t`Every day` },
          ]}
          value={startDay ? 'daily' : 'asNeeded'}
          onChange={(regimen) =>
            change(
              regimen === 'daily'
                ? { startDay: startDay ?? original.startDay ?? today }
                : { startDay: null, stopDay: null },
            )
          }
        />
      </Labelled>
      {isDated && (
        <>
          <DateField
            label={t({ message: 'Changed from', comment: 'Before a date' })}
            mode="date"
            value={chosenFrom}
            onChange={setFrom}
          />
          <Text variant="small" color="muted">
            {next
              ? t`The days before this stay as they were. To correct a mistake, choose the first day.`
              : t`This corrects the whole course, in past reports too.`}
          </Text>
        </>
      )}
      {startDay !== null && (
        <>
          <DateField label={t`First day`} mode="date" value={startDay} onChange={(startDay) => change({ startDay })} />
          <Chip
            label={t`Has a stop date`}
            checked={stopDay !== null}
            onPress={() => change({ stopDay: stopDay ? null : today > startDay ? today : startDay })}
            style={{ alignSelf: 'flex-start' }}
          />
        </>
      )}
      {stopDay !== null && (
        <DateField label={t`Last day`} mode="date" value={stopDay} onChange={(stopDay) => change({ stopDay })} />
      )}
      {problem === 'stopsBeforeStart' && <ErrorText>{t`The last day is before the first.`}</ErrorText>}
      {!isNew && <Button kind="danger" label={t`Delete`} onPress={remove} />}
      {original.startDay !== null && (
        <Text variant="small" color="muted">
          {t`Deleting takes it out of past reports too. If you have stopped it, give it a stop date instead.`}
        </Text>
      )}
    </Sheet>
  );
}
