import { isBad } from '@gut-diary/core/diary/before';
import type { DayLog } from '@gut-diary/core/diary/days';
import { amendTick } from '@gut-diary/core/diary/edits/ticks';
import type { Consumption } from '@gut-diary/core/diary/records/consumption';
import type { TimedRecord } from '@gut-diary/core/diary/records/types';
import { isOutcome, type DiarySlice } from '@gut-diary/core/diary/slice';
import { isEaten, stretchesOf, timeBetween, type Stretch } from '@gut-diary/core/diary/timeline';
import { formatDuration } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { useWithMeals } from '@/state/meals';
import { useRemove, useWithUndo } from '@/state/save';
import { openSheet } from '@/state/sheets';
import { facts } from '@/text/entry';
import { EntryPicture } from '@/ui/EntryPicture';
import { Icon } from '@/ui/Icon';
import { lookBefore } from '@/ui/navigation';
import { Stack } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed, TOUCH } from '@/ui/theme';
import { EntryLine, INDENT, PICTURE_SIZE } from './EntryLine';
import { EntryRow } from './EntryRow';
import type { IntakeRequest } from './IntakeSheet';
import { wordsFor } from './words';

const isTick = (record: TimedRecord): record is Consumption & { tickedOn: string } => 'tickedOn' in record;

interface Props {
  slice: DiarySlice;
  log: DayLog;
  showsBins: boolean;
  onEditIntake: (request: IntakeRequest) => void;
}

/** A card for each meal, from which hangs what followed it. */
export function Timeline(props: Props) {
  const styles = useStyles();
  const slice = useWithMeals(props.slice) ?? props.slice;
  return (
    <Stack gap="s">
      {stretchesOf(props.log.timed).map((stretch) => {
        const records = [...stretch.eaten, ...stretch.after];
        return (
          <View key={records[0]?.id} style={styles.stretch}>
            {records.map((record) => (
              <Entry key={record.id} {...props} slice={slice} record={record} stretch={stretch} />
            ))}
          </View>
        );
      })}
    </Stack>
  );
}

function Entry({ record, stretch, slice, showsBins, onEditIntake }: Props & { record: TimedRecord; stretch: Stretch }) {
  const styles = useStyles();
  const [remove, withUndo] = [useRemove(), useWithUndo()];
  const eaten = isEaten(record);
  const gap = isOutcome(record) ? timeBetween(stretch.eaten[0], record) : null;
  const duration = gap !== null && formatDuration(gap);
  const own = wordsFor(record, slice);
  const words = { ...own, about: facts(duration && t`${duration} later`, own.about) };
  const { title, time } = words;
  const isJoinedAbove = !eaten && (stretch.eaten.length > 0 || record !== stretch.after[0]);
  const isJoinedBelow = !eaten && record !== stretch.after.at(-1);

  // A ticked food is part of its entry, and is corrected there.
  function edit() {
    const owner = isTick(record) ? slice.events.find(({ id }) => id === record.tickedOn) : record;
    if (owner?.type === 'event') openSheet({ name: 'event', kind: owner.kind, event: owner });
    else if (owner?.type === 'meal') openSheet({ name: 'food', meal: owner });
    else if (owner?.type === 'symptom') openSheet({ name: 'symptom', symptom: owner });
    else if (owner?.type === 'measurement') openSheet({ name: 'measurement', measurement: owner });
    else if (owner) onEditIntake({ intake: owner, title });
  }
  const deleteEntry = () =>
    isTick(record)
      ? withUndo((writer) => amendTick(writer, record, null), t`Food unticked`)
      : remove([record.id], t`Entry deleted`);

  return (
    <>
      <EntryRow words={words} isEaten={eaten} showsBin={showsBins} onEdit={edit} onDelete={deleteEntry}>
        {isJoinedAbove && <View style={[styles.rail, styles.above]} />}
        {isJoinedBelow && <View style={[styles.rail, styles.below]} />}
        <EntryLine {...words} picture={<EntryPicture record={record} size={PICTURE_SIZE} />} prominent={!eaten} />
      </EntryRow>
      {isBad(record) && (
        <Tap label={t`What came before ${title}, ${time}`} onPress={() => lookBefore(record)} style={styles.before}>
          {isJoinedBelow && <View style={[styles.rail, { top: 0, bottom: 0 }]} />}
          <Text variant="label" color="accent" style={{ flexShrink: 1 }}>
            {t`What came before`}
          </Text>
          <Icon shape={ChevronRight} size={16} color="accent" />
        </Tap>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  stretch: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  rail: { position: 'absolute', left: INDENT / 2 - 1, width: 2, backgroundColor: colors.rule },
  above: { top: 0, height: PICTURE_SIZE / 2 },
  below: { top: PICTURE_SIZE / 2, bottom: 0 },
  before: {
    minHeight: TOUCH,
    marginTop: -space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: INDENT,
    paddingRight: space.m,
  },
}));
