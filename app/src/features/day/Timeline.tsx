import { chipName } from '@gut-diary/core/diary/records/chip';
import type { Consumption } from '@gut-diary/core/diary/records/consumption';
import type { DayLog } from '@gut-diary/core/diary/days';
import type { GutEvent } from '@gut-diary/core/diary/records/event';
import type { TimedRecord } from '@gut-diary/core/diary/records/types';
import { foodsOf } from '@gut-diary/core/diary/foods';
import type { Dose } from '@gut-diary/core/diary/records/medicine';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Droplet from 'lucide-react-native/icons/droplet';
import Pill from 'lucide-react-native/icons/pill';
import Utensils from 'lucide-react-native/icons/utensils';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ComponentProps } from 'react';
import { useRemove } from '@/state/save';
import { openSheet } from '@/state/sheets';
import { dayText } from '@/text/day';
import { entryText } from '@/text/entry';
import { formatTime } from '@/text/format';
import { BristolPicture } from '@/ui/BristolPicture';
import { Icon } from '@/ui/Icon';
import { List } from '@/ui/List';
import { EntryRow, PICTURE_SIZE } from './EntryRow';
import { IntakeSheet } from './IntakeSheet';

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
      const foods = namesOf(foodsOf(record, slice.consumptions));
      return {
        time: record.untimed ? dayText.untimed : time,
        title: dayText.eventTitle(record),
        picture: pictureOf(record),
        lines: [dayText.eventFacts(record), foods.length ? dayText.withFoods(foods) : ''],
      };
    }
    case 'consumption': {
      const [title = record.words || dayText.unknownFood] = namesOf([record.chipId]);
      return {
        time: record.approximate ? dayText.about(time) : time,
        title: entryText.chip(title),
        picture: <Icon shape={Utensils} color="muted" />,
        lines: [record.words.toLowerCase() === title.toLowerCase() ? '' : record.words, dayText.foodFacts(record)],
      };
    }
    case 'dose':
      return {
        time,
        title: slice.medicines.find(({ id }) => id === record.medicineId)?.name ?? dayText.unknownMedicine,
        picture: <Icon shape={Pill} color="muted" />,
        lines: [record.amount],
      };
  }
}

export function Timeline({ slice, log }: { slice: DiarySlice; log: DayLog }) {
  const remove = useRemove();
  const [editing, setEditing] = useState<{ intake: Consumption | Dose; title: string } | null>(null);
  return (
    <>
      <List>
        {log.timed.map((record) => {
          const row = rowOf(record, slice);
          return (
            <EntryRow
              key={record.id}
              {...row}
              note={record.type === 'event' ? record.note : ''}
              prominent={record.type === 'event'}
              onEdit={() =>
                record.type === 'event'
                  ? openSheet({ name: 'event', kind: record.kind, event: record })
                  : setEditing({ intake: record, title: row.title })
              }
              onDelete={() => remove([record.id], dayText.deleted)}
            />
          );
        })}
      </List>
      {editing && <IntakeSheet {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
