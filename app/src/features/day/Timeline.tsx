import type { Consumption } from '@gut-diary/core/diary/records/consumption';
import type { DayLog } from '@gut-diary/core/diary/days';
import { isOnlyCounted, isUntimed } from '@gut-diary/core/diary/records/event';
import { foodsOf } from '@gut-diary/core/diary/foods';
import type { Dose } from '@gut-diary/core/diary/records/medicine';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Pill from 'lucide-react-native/icons/pill';
import Utensils from 'lucide-react-native/icons/utensils';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';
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

export function Timeline({ slice, log }: { slice: DiarySlice; log: DayLog }) {
  const remove = useRemove();
  const [editing, setEditing] = useState<{ intake: Consumption | Dose; title: string } | null>(null);
  const labelOf = (chipId: string | null) => slice.chips.find(({ id }) => id === chipId)?.label ?? [];

  const foods = log.consumptions.map((food) => {
    const [title = dayText.unknownFood, ...words] = [labelOf(food.chipId), food.words || []].flat();
    return {
      record: food,
      title: entryText.chip(title),
      picture: <Icon shape={Utensils} color="muted" />,
      lines: [...words.filter((said) => said.toLowerCase() !== title.toLowerCase()), dayText.foodFacts(food)],
    };
  });
  const doses = log.doses.map((dose) => ({
    record: dose,
    title: slice.medicines.find(({ id }) => id === dose.medicineId)?.name ?? dayText.unknownMedicine,
    picture: <Icon shape={Pill} color="muted" />,
    lines: [dose.amount],
  }));
  const events = slice.events.map((event) => {
    const labels = foodsOf(event, slice.consumptions).flatMap(labelOf);
    return {
      record: event,
      title: dayText.eventTitle(event),
      picture: isOnlyCounted(event) ? (
        <Icon shape={CircleDashed} size={24} />
      ) : event.bristol ? (
        <BristolPicture type={event.bristol} size={PICTURE_SIZE} />
      ) : (
        <Icon shape={Wind} size={24} />
      ),
      lines: [dayText.eventFacts(event), labels.length ? dayText.withFoods(labels) : ''],
    };
  });

  return (
    <>
      <List>
        {[...foods, ...doses, ...events]
          .sort((a, b) => a.record.at - b.record.at)
          .map(({ record, ...row }) => (
            <EntryRow
              key={record.id}
              {...row}
              time={
                (record.type === 'consumption' && record.approximate) || (record.type === 'event' && isUntimed(record))
                  ? dayText.about(formatTime(record))
                  : formatTime(record)
              }
              note={record.type === 'event' ? record.note : ''}
              prominent={record.type === 'event'}
              onEdit={() =>
                record.type === 'event'
                  ? openSheet({ name: 'event', kind: record.kind, event: record })
                  : setEditing({ intake: record, title: row.title })
              }
              onDelete={() => remove([record.id], dayText.deleted)}
            />
          ))}
      </List>
      {editing && <IntakeSheet {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
