import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Library from 'lucide-react-native/icons/library';
import Lock from 'lucide-react-native/icons/lock';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';
import { openSample } from '@/state/diary';
import { useSyncSummary } from '@/state/syncSummary';
import { settingsText } from '@/text/settings';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { DayStartRow, WeekStartRow } from './CalendarRows';

const { sections, rows } = settingsText;

const open = (path: string) => () => router.navigate(path);

async function showSample() {
  await openSample();
  router.navigate('/');
}

export function SettingsScreen() {
  return (
    <Screen tab title={settingsText.title}>
      <Section title={sections.diary}>
        <List>
          <Row icon={Utensils} title={rows.chips} onPress={open('/settings/chips')} />
          <WeekStartRow />
          <DayStartRow />
          <Row icon={BookOpen} {...settingsText.sample} onPress={showSample} />
        </List>
      </Section>
      <Section title={sections.health}>
        <List>
          <Row icon={User} title={rows.about} onPress={open('/settings/about')} />
          <Row icon={Pill} title={rows.medicines} onPress={open('/settings/medicines')} />
          <Row icon={FlaskConical} title={rows.foodTests} onPress={open('/food-test')} />
          <Row icon={FileText} title={rows.report} onPress={open('/report')} />
        </List>
      </Section>
      <Section title={sections.phone}>
        <List>
          <Row icon={Zap} title={rows.shortcuts} onPress={open('/settings/shortcuts')} />
          <Row icon={Lock} title={rows.lock} onPress={open('/settings/privacy')} />
        </List>
      </Section>
      <Section title={sections.data} note={settingsText.dataNote}>
        <List>
          <Row icon={Cloud} title={rows.sync} detail={useSyncSummary()} onPress={open('/settings/sync')} />
          <Row icon={Archive} title={rows.backup} onPress={open('/settings/backup')} />
          <Row icon={FileDown} title={rows.import} onPress={open('/settings/import')} />
          <Row icon={FileUp} title={rows.export} onPress={open('/settings/export')} />
          <Row icon={Trash} title={rows.deleteAll} danger onPress={open('/settings/delete')} />
        </List>
      </Section>
      <Section title={sections.premium}>
        <List>
          <Row icon={CreditCard} title={rows.subscription} onPress={open('/settings/subscription')} />
          <Row icon={Users} title={rows.groups} detail={settingsText.groupsDetail} onPress={open('/settings/groups')} />
        </List>
      </Section>
      <Section title={sections.app} note={settingsText.disclaimer}>
        <List>
          <Row icon={Library} title={rows.sources} onPress={open('/legal/sources')} />
          <Row icon={Shield} title={rows.privacy} onPress={open('/legal/privacy')} />
          <Row icon={Scale} title={rows.terms} onPress={open('/legal/terms')} />
        </List>
      </Section>
    </Screen>
  );
}
