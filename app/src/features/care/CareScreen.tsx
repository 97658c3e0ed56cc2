import { regimenOf } from '@gut-diary/core/diary/edits/medicines';
import { currentCourse, treatmentsOf } from '@gut-diary/core/diary/treatments';
import { diagnosisName } from '@gut-diary/core/figures/messages';
import { formatDate } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pill from 'lucide-react-native/icons/pill';
import Salad from 'lucide-react-native/icons/salad';
import User from 'lucide-react-native/icons/user';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { facts } from '@/text/entry';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';

const open = (path: string) => () => router.navigate(path);

/** What belongs to treatment and the doctor. Its children come last. */
export function CareScreen({ children }: { children: ReactNode }) {
  const today = useToday();
  const { medicines, settings } = useProfile();
  const taken = treatmentsOf(medicines).filter((each) => regimenOf(currentCourse(each, today), today) !== 'stopped');
  const date = settings.lastReportDay && formatDate(settings.lastReportDay);
  return (
    <Screen tab title={t({ message: 'Care', comment: 'Medicines, tests and the doctor' })}>
      <List>
        <Row
          featured
          icon={FileText}
          title={t`Doctor’s report`}
          detail={date ? t`The last one ran to ${date}` : t`Your diary as a PDF, for an appointment`}
          onPress={open('/report')}
        />
        <Row
          featured
          icon={Pill}
          title={t`Medicines and diets`}
          detail={facts(...taken.map(({ name }) => name)) || t`What you take, every day or as needed`}
          onPress={open('/settings/medicines')}
        />
        <Row
          featured
          icon={Weight}
          title={t`Measurements`}
          detail={t`Weight, temperature and test results`}
          onPress={open('/measurements')}
        />
        <Row
          featured
          icon={FlaskConical}
          title={t`Food tests`}
          detail={t`Find out whether one food affects you`}
          onPress={open('/food-test')}
        />
        <Row
          featured
          icon={Salad}
          title={t`Low-FODMAP programme`}
          detail={t`A guided diet that ends in eating more`}
          onPress={open('/programme')}
        />
        <Row
          featured
          icon={User}
          title={t`About me`}
          detail={facts(...settings.diagnoses.map(diagnosisName)) || t`Any diagnosis, and what is usual for you`}
          onPress={open('/settings/about')}
        />
      </List>
      {children}
    </Screen>
  );
}
