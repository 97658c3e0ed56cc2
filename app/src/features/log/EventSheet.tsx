import type { GutEvent } from '@gut-diary/core/diary/records/event';
import { select, t } from '@lingui/core/macro';
import { useRef } from 'react';
import { useRemove } from '@/state/save';
import type { Opened } from '@/state/sheets';
import { gasIntensityName, gasName, stressLevelName } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { NoteField } from '@/ui/NoteField';
import { Notice } from '@/ui/Notice';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { space } from '@/ui/theme';
import { WhenPicker } from '@/ui/WhenPicker';
import { FoodTicks } from './FoodTicks';
import { SameAsLast } from './SameAsLast';
import { Symptoms } from './Symptoms';
import { TypePicker } from './TypePicker';
import { useEventForm } from './useEventForm';

const stressOptions = () =>
  [t`Stress 0, none`, t`Stress 1, low`, t`Stress 2, some`, t`Stress 3, high`, t`Stress 4, severe`].map(
    (spokenLabel, value) => ({ value, label: stressLevelName(value), spokenLabel }),
  );

const intensityOptions = () =>
  [t`Intensity 1, mild`, t`Intensity 2, moderate`, t`Intensity 3, strong`].map((spokenLabel, index) => ({
    value: index + 1,
    label: gasIntensityName(index + 1),
    spokenLabel,
  }));

const titleOf = ({ kind }: GutEvent, isEdit: boolean) =>
  isEdit
    ? select(kind, { gas: 'Edit gas', blood: 'Edit blood alone', other: 'Edit bowel movement' })
    : { bowel: t`Bowel movement`, gas: gasName(), blood: t`Blood alone` }[kind];

interface Props {
  request: Opened<'event'>;
  onClose: () => void;
}

export function EventSheet({ request, onClose }: Props) {
  const form = useEventForm(request);
  const remove = useRemove();
  const sheet = useRef<SheetHandle>(null);
  const { event, change, draft } = form;
  const closeAfter = async (done: Promise<boolean>) => (await done) && sheet.current?.close();

  function deleteEntry() {
    draft.discard();
    return closeAfter(remove([event.id], t`Entry deleted`));
  }

  const { assumed, untimed, kind, bristol } = request.event ?? {};
  const unknowns = [
    assumed && t`A shortcut assumed this. Save confirms it.`,
    kind === 'bowel' && !bristol && t`This was imported without a type. Choose one if you know it.`,
    untimed && t`Its time was not recorded. Set one if you know it.`,
  ]
    .filter(Boolean)
    .join(' ');

  const answer =
    event.kind !== 'gas' ? (
      <TypePicker
        value={event.bristol}
        hint={
          event.kind === 'blood'
            ? t`Blood alone, with no stool. Choose a type if there was one.`
            : t`Choose a type, from 1 (hardest) to 7 (liquid)`
        }
        missing={form.lacksType}
        onChange={(bristol) => change({ bristol })}
      />
    ) : (
      <Labelled label={t`Intensity`}>
        <Choice
          label={t`Intensity`}
          options={intensityOptions()}
          value={event.gasIntensity}
          onChange={(gasIntensity) => change({ gasIntensity })}
          fill
        />
      </Labelled>
    );

  const isNewStool = !request.event && request.kind === 'bowel';
  const { last, flareBlood } = form.habits;
  const footer = (
    <Inline style={{ alignItems: 'stretch' }}>
      {request.event && <Button large kind="danger" label={t`Delete`} onPress={deleteEntry} />}
      {isNewStool && flareBlood && (
        <Button
          kind="danger"
          label={t`Save with blood and urgency`}
          onPress={() => closeAfter(form.save({ blood: event.blood ?? flareBlood, urgency: true }))}
          style={{ flex: 1, paddingHorizontal: space.s, paddingVertical: space.xs }}
        />
      )}
      <Button large label={t`Save`} onPress={() => closeAfter(form.save())} style={{ flex: 1 }} />
    </Inline>
  );

  return (
    <Sheet
      ref={sheet}
      title={titleOf(event, Boolean(request.event))}
      footer={footer}
      {...draft.guard}
      onClose={onClose}
    >
      {unknowns ? <Notice text={unknowns} /> : null}
      {answer}
      {isNewStool && last && <SameAsLast last={last} form={form} />}
      <Symptoms form={form} />
      <FoodTicks form={form} />
      <Labelled label={t`Stress`}>
        <Choice
          label={t`Stress`}
          options={stressOptions()}
          value={event.stress}
          onChange={(stress) => change({ stress })}
          onClear={() => change({ stress: null })}
          fill
        />
      </Labelled>
      <Labelled label={t`When`}>
        <WhenPicker {...form.when.picker} />
      </Labelled>
      <NoteField value={event.note} original={request.event?.note} onChange={(note) => change({ note })} />
    </Sheet>
  );
}
