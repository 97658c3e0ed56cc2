import { regimenOf } from '@gut-diary/core/diary/edits/medicines';
import type { Medicine } from '@gut-diary/core/diary/records/medicine';
import { validate } from '@gut-diary/core/diary/records/types';
import { currentCourse, treatmentsOf, type Treatment } from '@gut-diary/core/diary/treatments';
import type { Day } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useState } from 'react';
import { newId } from '@/platform/random';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useWithUndo } from '@/state/save';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Columns } from '@/ui/Stack';
import { EmptyState } from '@/ui/States';
import { DueOnDay } from './DueOnDay';
import { MedicineSheet } from './MedicineSheet';
import { courseText } from './words';

const blank = (form: Medicine['form'], today: Day): Medicine => ({
  ...validate({ type: 'medicine', id: newId(), name: '?', form, startDay: form === 'diet' ? today : null }),
  name: '',
});

const sections = () => [
  { regimen: 'scheduled', title: t`On a schedule`, note: t`Counted as taken, unless you mark a day as missed.` },
  { regimen: 'asNeeded', title: t`As needed`, note: t`For a dose at an earlier time, use Food in the diary.` },
  {
    regimen: 'stopped',
    title: t({ message: 'Stopped', context: 'medicines' }),
    note: t`Kept for reports that cover those dates.`,
  },
];

export function MedicinesScreen() {
  const today = useToday();
  const [editing, setEditing] = useState<Medicine | null>(null);
  const treatments = treatmentsOf(useProfile().medicines);
  const footer = (
    <Columns>
      <Button label={t`Add a medicine`} onPress={() => setEditing(blank('medicine', today))} />
      <Button kind="secondary" label={t`Add a diet`} onPress={() => setEditing(blank('diet', today))} />
    </Columns>
  );

  return (
    <Screen title={t`Medicines and diets`} footer={footer}>
      {!treatments.length && (
        <EmptyState
          icon={Pill}
          title={t`No medicines yet`}
          text={t`Add what you take, or a habit that you are trying, such as “no coffee”. They show in your trends and in the doctor’s report.`}
        />
      )}
      <DueOnDay day={today} title={t`Today`} />
      {treatments.some(({ courses }) => courses[0].startDay) && (
        <List>
          <Row
            featured
            icon={TrendingDown}
            title={t`Did it help?`}
            detail={t`Before and after each start, stop and change`}
            onPress={() => router.navigate('/did-it-help')}
          />
        </List>
      )}
      {sections().map(({ regimen, title, note }) => {
        const listed = treatments.filter((each) => regimenOf(currentCourse(each, today), today) === regimen);
        return listed.length ? (
          <Section key={regimen} title={title} note={note}>
            {listed.map((treatment) => (
              <Courses key={treatment.id} treatment={treatment} today={today} onEdit={setEditing} />
            ))}
          </Section>
        ) : null;
      })}
      {editing && <MedicineSheet original={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

/** The present course under the treatment's name, then its others in order. */
function Courses({ treatment, today, onEdit }: { treatment: Treatment; today: Day; onEdit(course: Medicine): void }) {
  const withUndo = useWithUndo();
  const current = currentCourse(treatment, today);
  const { id: medicineId, name, dose: amount } = current;
  const logDose = () =>
    withUndo(
      async (writer) => {
        const id = newId();
        await writer.put([{ type: 'dose', id, medicineId, amount, ...localMoment(Date.now()) }]);
        return async (later) => void (await later.remove([id]));
      },
      t`Dose logged`,
    );
  return (
    <List>
      <Row featured title={name} detail={courseText(current, today)} onPress={() => onEdit(current)} />
      {treatment.courses
        .filter((course) => course !== current)
        .map((course) => (
          <Row key={course.id} title={courseText(course, today) || t`As needed`} onPress={() => onEdit(course)} />
        ))}
      {!current.startDay && (
        <Button kind="quiet" label={t`Log a dose now`} spokenLabel={t`Log a dose now: ${name}`} onPress={logDose} />
      )}
    </List>
  );
}
