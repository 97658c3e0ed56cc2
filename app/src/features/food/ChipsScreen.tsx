import { labelProblem, mergedChips, moveChip, separateChip } from '@gut-diary/core/diary/edits/chips';
import { chipName, offeredChips, type Chip } from '@gut-diary/core/diary/records/chip';
import { t } from '@lingui/core/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { foodLabel } from '@/text/entry';
import { Button, IconButton } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { LongList } from '@/ui/LongList';
import { Screen } from '@/ui/Screen';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { ChipSheet, type ChipRequest } from './ChipSheet';
import { activeFor } from './FoodTile';

export function ChipsScreen() {
  const { chips } = useProfile();
  const save = useSave();
  const [editing, setEditing] = useState<ChipRequest | null>(null);
  const [offered, merged] = [offeredChips(chips), mergedChips(chips)];
  const close = () => setEditing(null);
  const move = ({ id }: Chip, step: -1 | 1) => save((writer) => writer.put(moveChip(chips, id, step)));
  const separate = (chip: Chip) =>
    labelProblem(chips, chipName(chip), chip.id)
      ? setEditing({ chip })
      : save((writer) => separateChip(writer, chip), t`Food separated`);

  function offeredRow(chip: Chip, index: number) {
    const food = chipName(chip);
    return (
      <Row title={foodLabel(chip)} detail={activeFor(chip)}>
        <Inline gap="none" style={{ marginRight: -space.s }}>
          <IconButton icon={ArrowUp} label={t`Move ${food} up`} disabled={index === 0} onPress={() => move(chip, -1)} />
          <IconButton
            icon={ArrowDown}
            label={t`Move ${food} down`}
            disabled={index === offered.length - 1}
            onPress={() => move(chip, 1)}
          />
          <IconButton icon={Pencil} label={t`Edit ${food}`} onPress={() => setEditing({ chip })} />
        </Inline>
      </Row>
    );
  }

  function mergedRow(chip: Chip) {
    const food = chipName(chip);
    const other = chipName(chips.find(({ id }) => id === chip.mergedInto) ?? chip);
    return (
      <Row key={chip.id} title={foodLabel(chip)} detail={t`Counts as ${other}`}>
        <Button
          kind="quiet"
          label={t({ message: 'Separate', comment: 'Undo the merging of two foods' })}
          spokenLabel={t`Separate ${food}`}
          onPress={() => separate(chip)}
        />
      </Row>
    );
  }

  return (
    <Screen
      fixed
      title={t`Your foods`}
      footer={<Button large icon={Plus} label={t`New food`} onPress={() => setEditing({ label: '' })} />}
    >
      <LongList items={offered} draw={offeredRow}>
        <Text variant="small" color="muted">
          {t`The first ten are shown on the log sheet.`}
        </Text>
        {merged.length > 0 && (
          <Section title={t`Merged foods`}>
            <List>{merged.map(mergedRow)}</List>
          </Section>
        )}
      </LongList>
      {editing && <ChipSheet request={editing} onClose={close} onLeave={close} />}
    </Screen>
  );
}
