import type { DayLog } from '@gut-diary/core/diary/days';
import { amendTick } from '@gut-diary/core/diary/edits/ticks';
import { foodsOf } from '@gut-diary/core/diary/foods';
import { chipName } from '@gut-diary/core/diary/records/chip';
import { activeUntil, type Consumption } from '@gut-diary/core/diary/records/consumption';
import type { GutEvent } from '@gut-diary/core/diary/records/event';
import { symptomName } from '@gut-diary/core/diary/records/symptom';
import type { TimedRecord } from '@gut-diary/core/diary/records/types';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { formatTime } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import Activity from 'lucide-react-native/icons/activity';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Droplet from 'lucide-react-native/icons/droplet';
import Pill from 'lucide-react-native/icons/pill';
import Utensils from 'lucide-react-native/icons/utensils';
import Wind from 'lucide-react-native/icons/wind';
import type { ComponentProps } from 'react';
import { useWithMeals } from '@/state/meals';
import { useRemove, useWithUndo } from '@/state/save';
import { openSheet } from '@/state/sheets';
import { BristolPicture } from '@/ui/BristolPicture';
import { Icon } from '@/ui/Icon';
import { List } from '@/ui/List';
import { EntryRow, PICTURE_SIZE } from './EntryRow';
import type { IntakeRequest } from './IntakeSheet';
import { eventFacts, eventTitle, facts } from './words';

type Row = Pick<ComponentProps<typeof EntryRow>, 'time' | 'title' | 'picture' | 'lines'>;

function pictureOf({ kind, bristol }: GutEvent) {
  if (bristol) return <BristolPicture type={bristol} size={PICTURE_SIZE} />;
  return (
    <Icon
      shape={{ bowel: CircleDashed, gas: Wind, blood: Droplet }[kind]}
      size={24}
      color={kind === 'blood' ? 'danger' : undefined}
    />
  );
}

function rowOf(record: TimedRecord, slice: DiarySlice): Row {
  const namesOf = (chipIds: (string | null)[]) =>
    chipIds.flatMap((chipId) => slice.chips.filter(({ id }) => id === chipId)).map(chipName);
  const time = formatTime(record);
  switch (record.type) {
    case 'event': {
      const foods = namesOf(foodsOf(record, slice.consumptions)).join(', ');
      return {
        time: record.untimed ? t`Time not recorded` : time,
        title: eventTitle(record),
        picture: pictureOf(record),
        lines: [eventFacts(record), foods && t`After ${foods}`],
      };
    }
    case 'consumption': {
      const [title = record.words || t`Food`] = namesOf([record.chipId]);
      const isStopped = activeUntil(record) === record.stoppedAt;
      return {
        time: record.approximate ? `~${time}` : time,
        title: capitalised(title),
        picture: <Icon shape={Utensils} color="muted" />,
        lines: [
          record.words.toLowerCase() === title.toLowerCase() ? '' : record.words,
          facts(record.recalled && t`Ticked while logging`, isStopped && t`Stopped early`),
        ],
      };
    }
    case 'meal':
      return {
        time: record.approximate ? `~${time}` : time,
        title: record.words,
        picture: <Icon shape={Utensils} color="muted" />,
        lines: [],
      };
    case 'symptom':
      return {
        time: record.untimed ? t`Time not recorded` : time,
        title: capitalised(symptomName(record.name)),
        picture: <Icon shape={Activity} size={24} />,
        lines: record.severity ? [`${record.severity}/10`] : [],
      };
    case 'dose':
      return {
        time,
        title: slice.medicines.find(({ id }) => id === record.medicineId)?.name ?? t`Medicine`,
        picture: <Icon shape={Pill} color="muted" />,
        lines: [record.amount],
      };
  }
}

const isTick = (record: TimedRecord): record is Consumption & { tickedOn: string } => 'tickedOn' in record;

interface Props {
  slice: DiarySlice;
  log: DayLog;
  onEditIntake: (request: IntakeRequest) => void;
}

export function Timeline({ slice, log, onEditIntake }: Props) {
  const [remove, withUndo] = [useRemove(), useWithUndo()];
  const withMeals = useWithMeals(slice) ?? slice;

  // A ticked food is part of its entry, and is corrected there.
  function edit(record: TimedRecord, title: string) {
    const owner = isTick(record) ? slice.events.find(({ id }) => id === record.tickedOn) : record;
    if (owner?.type === 'event') openSheet({ name: 'event', kind: owner.kind, event: owner });
    else if (owner?.type === 'meal') openSheet({ name: 'food', meal: owner });
    else if (owner?.type === 'symptom') openSheet({ name: 'symptom', symptom: owner });
    else if (owner) onEditIntake({ intake: owner, title });
  }

  return (
    <List>
      {log.timed.map((record) => {
        const row = rowOf(record, withMeals);
        return (
          <EntryRow
            key={record.id}
            {...row}
            note={record.type === 'event' ? record.note : ''}
            prominent={record.type === 'event'}
            onEdit={() => edit(record, row.title)}
            onDelete={() =>
              isTick(record)
                ? withUndo((writer) => amendTick(writer, record, null), t`Food unticked`)
                : remove([record.id], t`Entry deleted`)
            }
          />
        );
      })}
    </List>
  );
}
