import { amend } from '@gut-diary/core/diary/edits/amend';
import { labelProblem, newChip, separateChip, withHours, type LabelProblem } from '@gut-diary/core/diary/edits/chips';
import {
  CHIP_LABEL_LIMIT,
  chipName,
  DEFAULT_DIGESTION_HOURS,
  isBuiltIn,
  MAX_DIGESTION_HOURS,
  offeredChips,
  type Chip,
} from '@gut-diary/core/diary/records/chip';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { newId } from '@/platform/random';
import { useProfile } from '@/state/diary';
import { useAmendWithUndo, useSave } from '@/state/save';
import { foodLabel } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { List, Row } from '@/ui/List';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Stepper } from '@/ui/Stepper';
import { ErrorText, Text } from '@/ui/Text';

/** A chip to edit, a merged one to separate under another name, or the name to start a new one with. */
export type ChipRequest = { chip: Chip; label?: never } | { chip?: never; label: string };

interface Props {
  request: ChipRequest;
  onClose: () => void;
  /** Closes whatever this sheet lies on, before another screen opens. */
  onLeave: () => void;
}

const problemText = (problem: LabelProblem) =>
  ({
    empty: t`Give the food a name.`,
    tooLong: t`A name can have ${CHIP_LABEL_LIMIT} characters.`,
    taken: t`Another food has that name.`,
  })[problem];

export function ChipSheet({ request, onClose, onLeave }: Props) {
  const { chip } = request;
  const { chips } = useProfile();
  const [save, amendWithUndo] = [useSave(), useAmendWithUndo()];
  const sheet = useRef<SheetHandle>(null);
  const [id] = useState(newId);
  const [food, firstHours] = chip ? [chipName(chip), chip.digestionHours] : [request.label, DEFAULT_DIGESTION_HOURS];
  const [label, setLabel] = useState(food);
  const [digestionHours, setDigestionHours] = useState(firstHours);
  const [merge, setMerge] = useState<{ into: string | null; refused?: boolean } | null>(null);
  const [problem, setProblem] = useState<LabelProblem | null>(null);
  const isCustom = !chip || !isBuiltIn(chip.id);
  const isSeparating = Boolean(chip?.mergedInto);
  const isChanged = label !== food || digestionHours !== firstHours;
  const closeAfter = async (done: Promise<boolean>) => (await done) && sheet.current?.close();

  function store(writer: Writer) {
    if (!chip) return writer.put([newChip(chips, id, label, digestionHours)]);
    if (isSeparating) return separateChip(writer, chip, label);
    return amend(writer, chip, { ...withHours(chip, digestionHours, Date.now()), ...(isCustom && { label }) });
  }

  /** True once it is stored. */
  async function saveChip(): Promise<boolean> {
    const others = chips.filter((other) => other.id !== id);
    const found = chip && !isSeparating && label === food ? null : labelProblem(others, label, chip?.id);
    setProblem(found);
    return !found && save(store, isSeparating ? t`Food separated` : t`Food saved`);
  }

  function submit() {
    if (!chip || !merge) return closeAfter(saveChip());
    if (!merge.into) return setMerge({ into: null, refused: true });
    return closeAfter(save((writer) => amend(writer, chip, { ...chip, mergedInto: merge.into }), t`Foods merged`));
  }

  async function startTest(chipId: string) {
    if (isChanged && !(await saveChip())) return;
    onLeave();
    router.navigate(`/food-test/new?chip=${encodeURIComponent(chipId)}`);
  }

  return (
    <Sheet
      ref={sheet}
      title={chip ? foodLabel(chip) : t`New food`}
      unsaved={isChanged || Boolean(merge?.into)}
      onClose={onClose}
      footer={<Button large label={t`Save`} onPress={submit} />}
    >
      {merge ? (
        <Labelled label={t`Everything recorded as ${food} will count as the food that you choose.`}>
          <Choice
            label={t`Merge into`}
            options={offeredChips(chips).flatMap((other) =>
              other.id === chip?.id ? [] : { value: other.id, label: foodLabel(other) },
            )}
            value={merge.into}
            onChange={(into) => setMerge({ into })}
          />
          {merge.refused && <ErrorText>{t`Choose the food to merge it into.`}</ErrorText>}
        </Labelled>
      ) : (
        <>
          {isCustom && (
            <Field
              label={t`Name`}
              hint={isSeparating ? t`Another food now has this name. Choose a new one to separate it.` : undefined}
              value={label}
              onChangeText={setLabel}
              error={problem && problemText(problem)}
              onSubmitEditing={() => void submit()}
            />
          )}
          {chip?.id === 'fodmaps' && (
            <Text variant="small" color="muted">
              {t`Stands for five groups: fructans (onion, garlic), GOS (beans), fructose (honey, mango), sorbitol (stone fruit) and mannitol (mushrooms). A typed meal says which of them it holds.`}
            </Text>
          )}
          {!isSeparating && (
            <Labelled label={t`Stays active for`}>
              <Stepper
                label={t({ message: 'digestion hours', comment: 'After "Increase" or "Decrease"' })}
                value={digestionHours}
                min={1}
                max={MAX_DIGESTION_HOURS}
                format={(hours) => plural(hours, { one: '# hour', other: '# hours' })}
                onChange={setDigestionHours}
              />
              {chip && (
                <Text variant="small" color="muted">
                  {t`Applies to what you record from now on.`}
                </Text>
              )}
            </Labelled>
          )}
          {chip && !isSeparating && (
            <List>
              <Row icon={FlaskConical} title={t`Test this food`} onPress={() => startTest(chip.id)} />
              {isCustom && (
                <Row icon={Merge} title={t`Merge into another food`} onPress={() => setMerge({ into: null })} />
              )}
              {isCustom && (
                <Row
                  icon={Trash}
                  title={t`Delete food`}
                  detail={t`Past entries keep it`}
                  danger
                  onPress={() => closeAfter(amendWithUndo(chip, { ...chip, archived: true }, t`Food deleted`))}
                />
              )}
            </List>
          )}
        </>
      )}
    </Sheet>
  );
}
