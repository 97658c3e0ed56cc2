import type { Medicine } from '@gut-diary/core/diary/records/medicine';
import { regimenOf } from '@gut-diary/core/diary/edits/medicines';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { newId } from '@/platform/random';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { medicineText as text } from '@/text/medicines';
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

export function MedicinesScreen() {
  const today = useToday();
  const [editing, setEditing] = useState<Medicine | null>(null);
  const medicines = useProfile()
    .medicines.filter(({ archived }) => !archived)
    .sort((a, b) => a.name.localeCompare(b.name));

  return (
    <Screen
      title={text.title}
      footer={<Button large icon={Plus} label={text.add} onPress={() => setEditing(blank())} />}
    >
      {!medicines.length && <EmptyState icon={Pill} title={text.empty.title} text={text.empty.body} />}
      {(['daily', 'asNeeded', 'stopped'] as const).map((regimen) => {
        const listed = medicines.filter((medicine) => regimenOf(medicine, today) === regimen);
        return listed.length ? (
          <Section key={regimen} title={text.regimens[regimen]} note={text.notes[regimen]}>
            <List>
              {listed.map((medicine) => (
                <Row
                  key={medicine.id}
                  title={medicine.name}
                  detail={[medicine.dose, text.course(medicine)].filter(Boolean).join(', ')}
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
