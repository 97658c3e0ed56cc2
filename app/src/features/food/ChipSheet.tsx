import {
  chipName,
  DEFAULT_DIGESTION_HOURS,
  isBuiltIn,
  MAX_DIGESTION_HOURS,
  offeredChips,
  type Chip,
} from '@gut-diary/core/diary/records/chip';
import { labelProblem, newChip } from '@gut-diary/core/diary/edits/chips';
import { amend } from '@gut-diary/core/diary/edits/amend';
import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { newId } from '@/platform/random';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { common } from '@/text/common';
import { entryText } from '@/text/entry';
import { foodText } from '@/text/food';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { List, Row } from '@/ui/List';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';

const text = foodText.chips;

/** A chip to edit, or the name to start a new one with. */
export type ChipRequest = { chip: Chip; label?: never } | { chip?: never; label: string };

interface Props {
  request: ChipRequest;
  onClose: () => void;
  /** Closes whatever this sheet lies on, before another screen opens. */
  onLeave: () => void;
}

export function ChipSheet({ request, onClose, onLeave }: Props) {
  const { chip } = request;
  const { chips } = useProfile();
  const save = useSave();
  const sheet = useRef<SheetHandle>(null);
  const [id] = useState(newId);
  const firstLabel = chip ? chipName(chip) : request.label;
  const [label, setLabel] = useState(firstLabel);
  const [digestionHours, setDigestionHours] = useState(chip?.digestionHours ?? DEFAULT_DIGESTION_HOURS);
  const [merge, setMerge] = useState<{ into: string | null } | null>(null);
  const [error, setError] = useState<string | null>(null);
  const isCustom = !chip || !isBuiltIn(chip.id);

  const store = async (changed: Chip, toast: string) =>
    (await save((writer) => (chip ? amend(writer, chip, changed) : writer.put([changed])), toast)) &&
    sheet.current?.close();

  function submit() {
    if (chip && merge?.into) return store({ ...chip, mergedInto: merge.into }, text.merged);
    const problem =
      chip && label === chipName(chip)
        ? null
        : labelProblem(
            chips.filter((other) => other.id !== id),
            label,
            chip?.id,
          );
    setError(problem && text.problem[problem]);
    if (!problem)
      return store(
        chip ? { ...chip, ...(isCustom && { label }), digestionHours } : newChip(chips, id, label, digestionHours),
        text.saved,
      );
  }

  function startTest(chipId: string) {
    onLeave();
    router.navigate(`/food-test/new?chip=${encodeURIComponent(chipId)}`);
  }

  return (
    <Sheet
      ref={sheet}
      title={chip ? entryText.chip(chipName(chip)) : text.add}
      unsaved={label !== firstLabel}
      onClose={onClose}
      footer={<Button large label={common.save} onPress={submit} />}
    >
      {chip && merge ? (
        <Labelled label={text.mergeNote(chipName(chip))}>
          <Choice
            label={text.mergeInto}
            options={offeredChips(chips).flatMap((other) =>
              other.id === chip.id ? [] : { value: other.id, label: entryText.chip(chipName(other)) },
            )}
            value={merge.into}
            onChange={(into) => setMerge({ into })}
          />
        </Labelled>
      ) : (
        <>
          {isCustom && (
            <Field
              label={text.name}
              value={label}
              onChangeText={setLabel}
              error={error}
              onSubmitEditing={() => void submit()}
            />
          )}
          <Labelled label={text.hours}>
            <Stepper
              label={text.hoursSpoken}
              value={digestionHours}
              min={1}
              max={MAX_DIGESTION_HOURS}
              format={common.hours}
              onChange={setDigestionHours}
            />
            {chip && (
              <Text variant="small" color="muted">
                {text.hoursNote}
              </Text>
            )}
          </Labelled>
          {chip && (
            <List>
              <Row icon={FlaskConical} title={text.test} onPress={() => startTest(chip.id)} />
              {isCustom && <Row icon={Merge} title={text.merge} onPress={() => setMerge({ into: null })} />}
              {isCustom && (
                <Row
                  icon={Trash}
                  title={text.delete}
                  detail={text.deleteNote}
                  danger
                  onPress={() => store({ ...chip, archived: true }, text.deleted)}
                />
              )}
            </List>
          )}
        </>
      )}
    </Sheet>
  );
}
