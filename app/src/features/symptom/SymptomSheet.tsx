import { offeredSymptoms, ownSymptoms } from '@gut-diary/core/diary/edits/symptoms';
import { symptomName } from '@gut-diary/core/diary/records/symptom';
import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useProfile } from '@/state/diary';
import { useDiaryQuery } from '@/state/query';
import { useRemove } from '@/state/save';
import type { Opened } from '@/state/sheets';
import { Button } from '@/ui/Button';
import { Live } from '@/ui/Live';
import { Notice } from '@/ui/Notice';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline, Stack } from '@/ui/Stack';
import { ErrorText, Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { WhenPicker } from '@/ui/WhenPicker';
import { Details } from './Details';
import { StrengthPicker } from './StrengthPicker';
import { SymptomChips } from './SymptomChips';
import { useSymptomForm } from './useSymptomForm';

/** More than a phone on its side has. */
const ROOMY_HEIGHT = 480;

interface Props {
  request: Opened<'symptom'>;
  onClose: () => void;
}

/** Waits for the user's own words, so that no chip moves from under the thumb. Without them it still works. */
export function SymptomSheet(props: Props) {
  const { data: own, failed } = useDiaryQuery(ownSymptoms, []);
  return own || failed ? <Form {...props} own={own ?? []} /> : null;
}

function Form({ request, onClose, own }: Props & { own: string[] }) {
  const { symptom: original } = request;
  const offered = offeredSymptoms(useProfile().settings.troubles, original ? [...own, original.name] : own);
  const form = useSymptomForm(request, offered);
  const remove = useRemove();
  const sheet = useRef<SheetHandle>(null);
  const { answers, asked, draft } = form;
  const [{ height }, isLarge] = [useWindowDimensions(), useLargeText()];
  // With large text, the details or a keyboard there is no room to pin it.
  const isPinned = height >= ROOMY_HEIGHT && !isLarge && !answers.isUnfolded && answers.typed === null;
  const closeAfter = async (done: Promise<boolean>) => (await done) && sheet.current?.close();

  function deleteEntry(id: string) {
    draft.discard();
    return closeAfter(remove([id], t`Entry deleted`));
  }

  const symptom = asked && symptomName(asked.name);
  const question = symptom ? t`How strong is the ${symptom}?` : t`How strong?`;
  const strength = (
    <Stack style={{ gap: 6 }}>
      {form.error ? (
        <ErrorText>{form.error}</ErrorText>
      ) : (
        <Live says={question}>
          <Text variant="label" color={asked ? 'text' : 'muted'}>
            {question}
          </Text>
        </Live>
      )}
      <StrengthPicker
        label={question}
        value={asked?.severity ?? null}
        onChange={(value) => closeAfter(form.rate(value))}
      />
    </Stack>
  );

  const footer = (
    <>
      {isPinned && strength}
      {form.needsSave && (
        <Inline>
          {original && <Button large kind="danger" label={t`Delete`} onPress={() => deleteEntry(original.id)} />}
          <Button large label={t`Save`} onPress={() => closeAfter(form.save())} style={{ flex: 1 }} />
        </Inline>
      )}
    </>
  );

  return (
    <Sheet
      ref={sheet}
      title={original ? t`Edit symptom` : t`Symptom`}
      footer={footer}
      {...draft.guard}
      onClose={onClose}
    >
      {original?.untimed && <Notice text={t`Its time was not recorded. Set one if you know it.`} />}
      <WhenPicker {...form.when.picker} />
      <SymptomChips form={form} offered={offered} isOne={Boolean(original)} />
      {!answers.isUnfolded && (
        <Button
          kind="quiet"
          icon={ChevronDown}
          label={t`More: place, length, note`}
          onPress={() => draft.change({ isUnfolded: true })}
          style={{ alignSelf: 'flex-start', marginVertical: -6 }}
        />
      )}
      {!isPinned && strength}
      {answers.isUnfolded && <Details form={form} original={original} />}
    </Sheet>
  );
}
