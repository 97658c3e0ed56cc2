import { missedDose, type Medicine } from '@gut-diary/core/diary/records/medicine';
import { dueOn, missesOf, treatmentIdOf } from '@gut-diary/core/diary/treatments';
import type { Day } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import Pill from 'lucide-react-native/icons/pill';
import Salad from 'lucide-react-native/icons/salad';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useSlice } from '@/state/query';
import { useSave } from '@/state/save';
import { Section } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { List, Row } from '@/ui/List';

/** A day's scheduled treatments. */
export function DueOnDay({ day, title }: { day: Day; title?: string }) {
  const due = dueOn(useProfile().medicines, day);
  if (!due.length) return null;
  const rows = <Rows day={day} due={due} />;
  return title ? <Section title={title}>{rows}</Section> : rows;
}

/** For Home, which leaves out what is taken every day. */
export function DueToday() {
  const today = useToday();
  const due = dueOn(useProfile().medicines, today).filter(({ everyDays }) => everyDays > 1);
  return due.length ? <Rows day={today} due={due} note={t`Due today`} /> : null;
}

function Rows({ day, due, note }: { day: Day; due: Medicine[]; note?: string }) {
  const [save, today] = [useSave(), useToday()];
  const { data: slice } = useSlice({ from: day, to: day });
  return (
    <List>
      {due.map((course) => {
        const { id, name, dose, form } = course;
        const marks = slice ? missesOf(course, slice).filter((mark) => mark.day === day) : [];
        const toggle = () =>
          save((writer) =>
            marks.length
              ? writer.remove(marks.map((mark) => mark.id))
              : writer.put([missedDose(treatmentIdOf(course), day)]),
          );
        return (
          <Row
            key={id}
            icon={form === 'diet' ? Salad : Pill}
            title={name}
            detail={[note, dose].filter(Boolean).join(', ')}
          >
            {day <= today && (
              <Chip
                label={marks.length ? t({ message: 'Missed', comment: 'A dose, or a day of a diet' }) : t`Missed?`}
                spokenLabel={t`Missed ${name}`}
                checked={marks.length > 0}
                onPress={toggle}
              />
            )}
          </Row>
        );
      })}
    </List>
  );
}
