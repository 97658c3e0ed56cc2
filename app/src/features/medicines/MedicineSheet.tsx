import {
  coursesAfter,
  deleteTreatment,
  DOSE_LIMIT,
  medicineProblem,
  needsDate,
  regimenOf,
  saveMedicine,
  stopTreatment,
} from '@gut-diary/core/diary/edits/medicines';
import { taperCourses, type Taper } from '@gut-diary/core/diary/edits/taper';
import { MEDICINE_NAME_LIMIT, type Medicine } from '@gut-diary/core/diary/records/medicine';
import { changedFields } from '@gut-diary/core/diary/store/revise';
import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useSave, useWithUndo } from '@/state/save';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { DateField } from '@/ui/DateField';
import { Field } from '@/ui/Field';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { ErrorText, Text } from '@/ui/Text';
import { Interval, LastDay } from './Schedule';
import { TaperFields } from './TaperFields';

type Plan = 'asNeeded' | 'daily' | 'interval' | 'taper';

export function MedicineSheet({ original, onClose }: { original: Medicine; onClose: () => void }) {
  const [save, withUndo, today, { medicines }] = [useSave(), useWithUndo(), useToday(), useProfile()];
  const sheet = useRef<SheetHandle>(null);
  const [medicine, setMedicine] = useState(original);
  const [taper, setTaper] = useState<Taper | null>(null);
  const [tried, setTried] = useState(false);
  const change = (fields: Partial<Medicine>) => setMedicine((now) => ({ ...now, ...fields }));
  const { name, dose, startDay } = medicine;
  const [isNew, isDiet] = [!original.name, original.form === 'diet'];
  const plan: Plan = taper ? 'taper' : !startDay ? 'asNeeded' : medicine.everyDays > 1 ? 'interval' : 'daily';

  // A course that is over is being corrected, not changed.
  const isRunning = regimenOf(original, today) === 'scheduled' && (original.startDay ?? today) < today;
  const [chosenFrom, setFrom] = useState(today);
  const isDated = isRunning && needsDate(original, medicine);
  const from = isDated ? chosenFrom : '';
  const [course, next] = coursesAfter(original, medicine, from);
  const others = medicines.filter(({ id }) => id !== original.id);
  const problem = medicineProblem(course, others) ?? (next ? medicineProblem(next, others) : null);
  const steps = taper && taperCourses(medicine, taper);

  function choosePlan(chosen: Plan) {
    if (chosen === plan) return;
    setTaper(chosen === 'taper' ? { lowerBy: '', stepDays: 7 } : null);
    const everyDays = chosen !== 'interval' ? 1 : original.everyDays > 1 ? original.everyDays : 14;
    change({ everyDays, dueFrom: everyDays === original.everyDays ? original.dueFrom : null });
    change({ startDay: chosen === 'asNeeded' ? null : (startDay ?? original.startDay ?? today) });
    if (chosen === 'asNeeded' || chosen === 'taper') change({ stopDay: null });
  }

  const closeIf = async (done: Promise<boolean>) => (await done) && sheet.current?.close();

  function submit() {
    setTried(true);
    if (problem || typeof steps === 'string') return;
    const toast = isDiet ? t`Diet saved` : t`Medicine saved`;
    return closeIf(
      save((writer) => (steps ? writer.put(steps) : saveMedicine(writer, original, medicine, from, today)), toast),
    );
  }

  const nameProblems = {
    noName: isDiet ? t`Enter a name for it.` : t`Enter the medicine’s name.`,
    duplicate: isDiet ? t`This diet is already listed.` : t`This medicine is already listed with that dose.`,
  };
  const titles = isDiet ? [t`Add a diet`, t`Edit diet`] : [t`Add a medicine`, t`Edit medicine`];
  const taken = t({ message: 'Taken', comment: 'How often a medicine is taken' });

  return (
    <Sheet
      ref={sheet}
      title={titles[isNew ? 0 : 1] ?? ''}
      onClose={onClose}
      unsaved={changedFields(original, medicine).length > 0}
      footer={<Button large label={t`Save`} onPress={submit} />}
    >
      <Field
        label={t`Name`}
        placeholder={isDiet ? t`Such as no coffee, or more fibre` : undefined}
        value={name}
        maxLength={MEDICINE_NAME_LIMIT}
        autoCorrect={false}
        error={tried && problem && problem !== 'stopsBeforeStart' ? nameProblems[problem] : null}
        onChangeText={(name) => change({ name })}
      />
      {!isDiet && (
        <>
          <Field
            label={taper ? t`Dose at first` : t`Dose (optional)`}
            placeholder={t`Such as 2 mg`}
            value={dose}
            maxLength={Math.max(DOSE_LIMIT, original.dose.length)}
            autoCapitalize="none"
            onChangeText={(dose) => change({ dose })}
          />
          <Labelled label={taken}>
            <Choice<Plan>
              label={taken}
              options={[
                { value: 'asNeeded', label: t`As needed` },
                { value: 'daily', label: t`Every day` },
                { value: 'interval', label: t`Every few days or weeks` },
                ...(isNew ? [{ value: 'taper' as const, label: t`A taper` }] : []),
              ]}
              value={plan}
              onChange={choosePlan}
            />
          </Labelled>
        </>
      )}
      {plan === 'interval' && <Interval medicine={medicine} today={today} onChange={change} />}
      {taper && steps && <TaperFields taper={taper} steps={steps} showsProblem={tried} onChange={setTaper} />}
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
        <DateField label={t`First day`} mode="date" value={startDay} onChange={(startDay) => change({ startDay })} />
      )}
      {startDay !== null && !taper && <LastDay medicine={medicine} today={today} onChange={change} />}
      {problem === 'stopsBeforeStart' && <ErrorText>{t`The last day is before the first.`}</ErrorText>}
      {isRunning && (
        <Button
          kind="secondary"
          label={t`Today is my last day`}
          onPress={() => closeIf(withUndo((writer) => stopTreatment(writer, original, today), t`Stops after today`))}
        />
      )}
      {!isNew && (
        <Button
          kind="danger"
          label={t`Delete`}
          onPress={() =>
            closeIf(
              withUndo((writer) => deleteTreatment(writer, original), isDiet ? t`Diet deleted` : t`Medicine deleted`),
            )
          }
        />
      )}
      {!isNew && original.startDay !== null && (
        <Text variant="small" color="muted">
          {t`Deleting takes all of it out of past reports too. If you have stopped it, give it a stop date instead.`}
        </Text>
      )}
    </Sheet>
  );
}
