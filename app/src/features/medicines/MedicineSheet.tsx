import { amend } from '@gut-diary/core/diary/edits/amend';
import { MEDICINE_NAME_LIMIT, type Medicine } from '@gut-diary/core/diary/records/medicine';
import {
  coursesAfter,
  deleted,
  DOSE_LIMIT,
  medicineProblem,
  needsDate,
  regimenOf,
  saveMedicine,
} from '@gut-diary/core/diary/edits/medicines';
import { useRef, useState } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { offerUndo, useSave } from '@/state/save';
import { common } from '@/text/common';
import { medicineText as text } from '@/text/medicines';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Chip, Choice } from '@/ui/Chip';
import { DateField } from '@/ui/DateField';
import { Field } from '@/ui/Field';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { ErrorText, Text } from '@/ui/Text';

const REGIMENS = (['asNeeded', 'daily'] as const).map((value) => ({ value, label: text.regimens[value] }));

export function MedicineSheet({ original, onClose }: { original: Medicine; onClose: () => void }) {
  const [save, today, { medicines }] = [useSave(), useToday(), useProfile()];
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
    if (!problem && (await save((writer) => saveMedicine(writer, original, medicine, from), text.saved)))
      sheet.current?.close();
  }

  async function remove() {
    const store = (seen: Medicine, edited: Medicine) => save((writer) => amend(writer, seen, edited));
    if (!(await store(original, deleted(original)))) return;
    offerUndo(text.deleted, () => store(deleted(original), original));
    sheet.current?.close();
  }

  return (
    <Sheet
      ref={sheet}
      title={isNew ? text.add : text.edit}
      onClose={onClose}
      unsaved={name !== original.name || dose !== original.dose}
      footer={<Button large label={common.save} onPress={submit} />}
    >
      <Field
        label={text.name}
        value={name}
        maxLength={MEDICINE_NAME_LIMIT}
        autoCorrect={false}
        error={tried && problem && problem !== 'stopsBeforeStart' ? text.problems[problem] : null}
        onChangeText={(name) => change({ name })}
      />
      <Field
        label={text.dose}
        placeholder={text.doseExample}
        value={dose}
        maxLength={Math.max(DOSE_LIMIT, original.dose.length)}
        autoCapitalize="none"
        onChangeText={(dose) => change({ dose })}
      />
      <Labelled label={text.taken}>
        <Choice
          fill
          label={text.taken}
          options={REGIMENS}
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
          <DateField label={text.changeDay} mode="date" value={chosenFrom} onChange={setFrom} />
          <Text variant="small" color="muted">
            {next ? text.pastStays : text.corrects}
          </Text>
        </>
      )}
      {startDay !== null && (
        <>
          <DateField label={text.startDay} mode="date" value={startDay} onChange={(startDay) => change({ startDay })} />
          <Chip
            label={text.hasStopDay}
            checked={stopDay !== null}
            onPress={() => change({ stopDay: stopDay ? null : today > startDay ? today : startDay })}
            style={{ alignSelf: 'flex-start' }}
          />
        </>
      )}
      {stopDay !== null && (
        <DateField label={text.stopDay} mode="date" value={stopDay} onChange={(stopDay) => change({ stopDay })} />
      )}
      {problem === 'stopsBeforeStart' && <ErrorText>{text.problems[problem]}</ErrorText>}
      {!isNew && <Button kind="danger" label={common.delete} onPress={remove} />}
      {original.startDay !== null && (
        <Text variant="small" color="muted">
          {text.deleteCourse}
        </Text>
      )}
    </Sheet>
  );
}
