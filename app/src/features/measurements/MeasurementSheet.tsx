import { measureLabel } from '@gut-diary/core/diary/measures';
import { MEASURE_NAME_LIMIT, type Measurement } from '@gut-diary/core/diary/records/measurement';
import { latestMeasurements } from '@gut-diary/core/diary/store/measurements';
import { formatNumber } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { useDiaryQuery } from '@/state/query';
import { useRemove } from '@/state/save';
import type { Opened } from '@/state/sheets';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { NoteField } from '@/ui/NoteField';
import { Notice } from '@/ui/Notice';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { WhenPicker } from '@/ui/WhenPicker';
import { AmountFields } from './AmountFields';
import { useMeasurementForm } from './useMeasurementForm';

interface Props {
  request: Opened<'measurement'>;
  onClose: () => void;
}

/** Waits for the user's own measures and units, so that nothing moves from under the thumb. */
export function MeasurementSheet(props: Props) {
  const { data: latest, failed } = useDiaryQuery((reader) => latestMeasurements(reader, 1), []);
  return latest || failed ? <Form {...props} latest={latest ?? []} /> : null;
}

function Form({ request, onClose, latest }: Props & { latest: Measurement[] }) {
  const { measurement: original } = request;
  const form = useMeasurementForm(request, latest);
  const { answers, draft } = form;
  const remove = useRemove();
  const sheet = useRef<SheetHandle>(null);
  const closeAfter = async (done: Promise<boolean>) => (await done) && sheet.current?.close();
  const limit = formatNumber(MEASURE_NAME_LIMIT);

  function deleteEntry(id: string) {
    draft.discard();
    return closeAfter(remove([id], t`Entry deleted`));
  }

  return (
    <Sheet
      ref={sheet}
      title={original ? t`Edit measurement` : t`Measurement`}
      footer={
        <Inline>
          {original && <Button large kind="danger" label={t`Delete`} onPress={() => deleteEntry(original.id)} />}
          <Button large label={t`Save`} onPress={() => closeAfter(form.save())} style={{ flex: 1 }} />
        </Inline>
      }
      {...draft.guard}
      onClose={onClose}
    >
      {original?.untimed && <Notice text={t`Its time was not recorded. Set one if you know it.`} />}
      <WhenPicker {...form.when.picker} />
      <Choice
        label={t`What was measured`}
        options={[
          ...form.offered.map((name) => ({ value: name, label: measureLabel(name) })),
          { value: '', label: t`Something else` },
        ]}
        value={answers.chosen ?? ''}
        onChange={(name) => form.choose(name || null)}
      />
      {answers.chosen === null && (
        <Field
          label={t`What do you call it?`}
          placeholder={t`Such as ferritin or waist`}
          value={answers.word}
          onChangeText={(word) => draft.change({ word })}
          error={
            form.isNameTooLong ? t`A name can have ${limit} characters.` : form.lacksName ? t`Give it a name.` : null
          }
        />
      )}
      <AmountFields form={form} />
      <NoteField value={answers.note} original={original?.note} onChange={(note) => draft.change({ note })} />
    </Sheet>
  );
}
