import { regimenOf } from '@gut-diary/core/diary/edits/medicines';
import type { Medicine } from '@gut-diary/core/diary/records/medicine';
import { formatDate, formatDates } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { newId } from '@/platform/random';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { MedicineSheet } from './MedicineSheet';

const blank = (): Medicine => ({
  type: 'medicine',
  id: newId(),
  name: '',
  dose: '',
  startDay: null,
  stopDay: null,
  follows: null,
  archived: false,
});

function courseOf({ startDay, stopDay }: Medicine): string | null {
  if (!startDay) return null;
  const from = formatDate(startDay);
  return stopDay ? formatDates({ from: startDay, to: stopDay }) : t({ message: `from ${from}`, comment: 'A date' });
}

const sections = () => [
  { regimen: 'daily', title: t`Every day`, note: t`Counted for each day from its start date, with nothing to tap.` },
  { regimen: 'asNeeded', title: t`As needed`, note: t`Log a dose with one tap, under Food in the diary.` },
  {
    regimen: 'stopped',
    title: t({ message: 'Stopped', context: 'medicines' }),
    note: t`Kept for reports that cover those dates.`,
  },
];

export function MedicinesScreen() {
  const today = useToday();
  const [editing, setEditing] = useState<Medicine | null>(null);
  const medicines = useProfile()
    .medicines.filter(({ archived }) => !archived)
    .sort((a, b) => a.name.localeCompare(b.name));

  return (
    <Screen
      title={t`Medicines`}
      footer={<Button large icon={Plus} label={t`Add a medicine`} onPress={() => setEditing(blank())} />}
    >
      {!medicines.length && (
        <EmptyState
          icon={Pill}
          title={t`No medicines yet`}
          text={t`Add what you take, every day or as needed. Medicines show in Statistics and in the doctor’s report, and are never ranked as foods.`}
        />
      )}
      {sections().map(({ regimen, title, note }) => {
        const listed = medicines.filter((medicine) => regimenOf(medicine, today) === regimen);
        return listed.length ? (
          <Section key={regimen} title={title} note={note}>
            <List>
              {listed.map((medicine) => (
                <Row
                  key={medicine.id}
                  title={medicine.name}
                  detail={[medicine.dose, courseOf(medicine)].filter(Boolean).join(', ')}
                  onPress={() => setEditing(medicine)}
                />
              ))}
            </List>
          </Section>
        ) : null;
      })}
      {editing && <MedicineSheet original={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
