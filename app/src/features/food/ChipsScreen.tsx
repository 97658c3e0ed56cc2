import { chipName, offeredChips, type Chip } from '@gut-diary/core/diary/records/chip';
import { moveChip } from '@gut-diary/core/diary/edits/chips';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { entryText } from '@/text/entry';
import { foodText } from '@/text/food';
import { Button, IconButton } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { LongList } from '@/ui/LongList';
import { Screen } from '@/ui/Screen';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { ChipSheet, type ChipRequest } from './ChipSheet';

const text = foodText.chips;

export function ChipsScreen() {
  const { chips } = useProfile();
  const save = useSave();
  const [editing, setEditing] = useState<ChipRequest | null>(null);
  const offered = offeredChips(chips);
  const merged = chips.filter(({ mergedInto }) => mergedInto);
  const store = (changed: Chip[]) => save((writer) => writer.put(changed));
  const close = () => setEditing(null);

  return (
    <Screen
      fixed
      title={text.title}
      footer={<Button large icon={Plus} label={text.add} onPress={() => setEditing({ label: '' })} />}
    >
      <LongList
        items={offered}
        draw={(chip, index) => (
          <Row title={entryText.chip(chipName(chip))} detail={foodText.activeFor(chip.digestionHours)}>
            <Inline gap="none" style={{ marginRight: -space.s }}>
              <IconButton
                icon={ArrowUp}
                label={text.moveUp(chipName(chip))}
                disabled={index === 0}
                onPress={() => store(moveChip(chips, chip.id, -1))}
              />
              <IconButton
                icon={ArrowDown}
                label={text.moveDown(chipName(chip))}
                disabled={index === offered.length - 1}
                onPress={() => store(moveChip(chips, chip.id, 1))}
              />
              <IconButton icon={Pencil} label={text.editSpoken(chipName(chip))} onPress={() => setEditing({ chip })} />
            </Inline>
          </Row>
        )}
      >
        <Text variant="small" color="muted">
          {text.note}
        </Text>
        {merged.length > 0 && (
          <Section title={text.mergedList}>
            <List>
              {merged.map((chip) => (
                <Row
                  key={chip.id}
                  title={entryText.chip(chipName(chip))}
                  detail={text.partOf(
                    chips
                      .filter(({ id }) => id === chip.mergedInto)
                      .map(chipName)
                      .join(),
                  )}
                >
                  <Button
                    kind="quiet"
                    label={text.separate}
                    spokenLabel={text.separateSpoken(chipName(chip))}
                    onPress={() => store([{ ...chip, mergedInto: null }])}
                  />
                </Row>
              ))}
            </List>
          </Section>
        )}
      </LongList>
      {editing && <ChipSheet request={editing} onClose={close} onLeave={close} />}
    </Screen>
  );
}
