import { chipName, offeredChips, type Chip } from '@gut-diary/core/diary/records/chip';
import type { Consumption } from '@gut-diary/core/diary/records/consumption';
import { amend } from '@gut-diary/core/diary/edits/amend';
import type { Dose } from '@gut-diary/core/diary/records/medicine';
import type { Moment } from '@gut-diary/core/time/moment';
import { isTooLate } from '@gut-diary/core/time/when';
import { useRef, useState } from 'react';
import { useNow } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useRemove, useSave } from '@/state/save';
import { common } from '@/text/common';
import { dayText } from '@/text/day';
import { entryText } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { MomentFields } from '@/ui/WhenPicker';

type Intake = Consumption | Dose;

/** A time that the user sets is no longer a guess, and an early stop belonged to the old time. */
const retimed = (intake: Intake, moment: Moment): Intake =>
  intake.type === 'dose' ? { ...intake, ...moment } : { ...intake, ...moment, approximate: false, stoppedAt: null };

/** Edits a food or a dose of medicine. */
export function IntakeSheet({
  intake: original,
  title,
  onClose,
}: {
  intake: Intake;
  title: string;
  onClose: () => void;
}) {
  const { chips } = useProfile();
  const now = useNow();
  const save = useSave();
  const remove = useRemove();
  const sheet = useRef<SheetHandle>(null);
  const [intake, setIntake] = useState(original);
  const closeAfter = async (done: Promise<boolean>) => (await done) && sheet.current?.close();
  const isFuture = intake.at !== original.at && isTooLate(intake, now);

  const footer = (
    <Inline>
      <Button
        large
        kind="danger"
        label={common.delete}
        onPress={() => closeAfter(remove([intake.id], dayText.deleted))}
      />
      <Button
        large
        label={common.save}
        disabled={isFuture}
        onPress={() => closeAfter(save((writer) => amend(writer, original, intake), dayText.saved))}
        style={{ flex: 1 }}
      />
    </Inline>
  );

  return (
    <Sheet ref={sheet} title={title} footer={footer} onClose={onClose}>
      <MomentFields value={intake} now={now} onChange={(moment) => setIntake(retimed(intake, moment))} />
      {intake.type === 'dose' ? (
        <Field
          label={dayText.amount}
          value={intake.amount}
          maxLength={60}
          onChangeText={(amount) => setIntake({ ...intake, amount })}
        />
      ) : (
        <Labelled label={dayText.food}>
          <Choice<Chip>
            label={dayText.food}
            options={offeredChips(chips).map((chip) => ({ value: chip, label: entryText.chip(chipName(chip)) }))}
            value={chips.find(({ id }) => id === intake.chipId) ?? null}
            onChange={(chip) => setIntake({ ...intake, chipId: chip.id, hours: chip.digestionHours })}
          />
        </Labelled>
      )}
    </Sheet>
  );
}
