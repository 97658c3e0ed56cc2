import { amend } from '@gut-diary/core/diary/edits/amend';
import { retimed } from '@gut-diary/core/diary/edits/intakes';
import { offeredChips, type Chip } from '@gut-diary/core/diary/records/chip';
import type { Consumption } from '@gut-diary/core/diary/records/consumption';
import type { Dose } from '@gut-diary/core/diary/records/medicine';
import { changedFields } from '@gut-diary/core/diary/store/revise';
import { dayOf } from '@gut-diary/core/time/day';
import { isTooLate } from '@gut-diary/core/time/when';
import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { useNow, useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useRemove, useSave } from '@/state/save';
import { foodLabel } from '@/text/entry';
import { savedText } from '@/text/when';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { MomentFields } from '@/ui/WhenPicker';

export interface IntakeRequest {
  intake: Consumption | Dose;
  title: string;
}

/** Edits a food or a dose of medicine. */
export function IntakeSheet({ intake: original, title, onClose }: IntakeRequest & { onClose: () => void }) {
  const { chips, settings } = useProfile();
  const { dayStartHour } = settings;
  const [now, today, save, remove] = [useNow(), useToday(), useSave(), useRemove()];
  const sheet = useRef<SheetHandle>(null);
  const [intake, setIntake] = useState(original);
  const closeAfter = async (done: Promise<boolean>) => (await done) && sheet.current?.close();
  const isFuture = isTooLate(intake, now, original);
  const chip = chips.find(({ id }) => intake.type === 'consumption' && id === intake.chipId);

  function submit() {
    if (isFuture) return;
    const isRetimed = intake.type === 'consumption' && intake.at !== original.at;
    const edited = isRetimed ? retimed(intake, Date.now()) : intake;
    const day = dayOf(intake, dayStartHour);
    const toast =
      day === dayOf(original, dayStartHour)
        ? t`Changes saved`
        : savedText(chip ? foodLabel(chip) : title, { day, today });
    return closeAfter(save((writer) => amend(writer, original, edited), toast));
  }

  const footer = (
    <Inline>
      <Button large kind="danger" label={t`Delete`} onPress={() => closeAfter(remove([intake.id], t`Entry deleted`))} />
      <Button large label={t`Save`} onPress={submit} style={{ flex: 1 }} />
    </Inline>
  );

  return (
    <Sheet
      ref={sheet}
      title={title}
      footer={footer}
      unsaved={changedFields(original, intake).length > 0}
      onClose={onClose}
    >
      <MomentFields
        onPage
        {...{ moment: intake, now, isFuture, dayStartHour }}
        onChange={(moment) => setIntake({ ...intake, ...moment })}
      />
      {intake.type === 'dose' ? (
        <Field
          label={t({ message: 'Amount', comment: 'Of a medicine' })}
          value={intake.amount}
          maxLength={Math.max(60, intake.amount.length)}
          onChangeText={(amount) => setIntake({ ...intake, amount })}
        />
      ) : (
        <Labelled label={t`Food`}>
          <Choice<Chip>
            label={t`Food`}
            options={offeredChips(chips).map((option) => ({ value: option, label: foodLabel(option) }))}
            value={chip ?? null}
            onChange={({ id, digestionHours }) => setIntake({ ...intake, chipId: id, hours: digestionHours })}
          />
        </Labelled>
      )}
    </Sheet>
  );
}
