import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Library from 'lucide-react-native/icons/library';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { openSample } from '@/state/diary';
import { useSyncSummary } from '@/state/syncSummary';
import { IconButton } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { DayStartRow, WeekStartRow } from './CalendarRows';
import { LanguageRow } from './LanguageRow';

const open = (path: string) => () => router.navigate(path);

async function showSample() {
  await openSample();
  router.navigate('/');
}

export function SettingsScreen() {
  return (
    <Screen tab title={t`Settings`} action={<IconButton label={t`Leave settings`} icon={X} onPress={open('/')} />}>
      <Section title={t`Diary`}>
        <List>
          <Row icon={Utensils} title={t`Your foods`} onPress={open('/settings/chips')} />
          <WeekStartRow />
          <DayStartRow />
          <Row
            icon={BookOpen}
            title={t`Sample diary`}
            detail={t`Invented entries on every screen. Yours stay as they are.`}
            onPress={showSample}
          />
        </List>
      </Section>
      <Section title={t`This device`}>
        <List>
          <LanguageRow />
          <Row icon={Zap} title={t`Quick logging`} onPress={open('/settings/shortcuts')} />
          <Row icon={Lock} title={t`Lock and reminder`} onPress={open('/settings/privacy')} />
        </List>
      </Section>
      <Section
        title={t`Your data`}
        note={t`Always free. Your diary stays on this device unless you sync or export it.`}
      >
        <List>
          <Row
            icon={Cloud}
            title={t({ message: 'Sync', comment: 'A screen’s name' })}
            detail={useSyncSummary()}
            onPress={open('/settings/sync')}
          />
          <Row icon={Archive} title={t`Backup`} onPress={open('/settings/backup')} />
          <Row
            icon={FileDown}
            title={t({ message: 'Import', comment: 'A screen’s name' })}
            onPress={open('/settings/import')}
          />
          <Row icon={FileUp} title={t`Export CSV`} onPress={open('/settings/export')} />
          <Row icon={Trash} title={t`Delete all`} danger onPress={open('/settings/delete')} />
        </List>
      </Section>
      <Section title={t`Premium`}>
        <List>
          <Row icon={CreditCard} title={t`Subscription`} onPress={open('/settings/subscription')} />
          <Row
            icon={Users}
            title={t`Groups`}
            detail={t`Nickname, and leaving all groups`}
            onPress={open('/settings/groups')}
          />
        </List>
      </Section>
      <Section
        title={t`About Gut Diary`}
        note={t`Gut Diary is not a medical device. It does not diagnose, treat, cure or prevent any condition.`}
      >
        <List>
          <Row icon={Library} title={t`Medical sources`} onPress={open('/legal/sources')} />
          <Row icon={Shield} title={t`Privacy policy`} onPress={open('/legal/privacy')} />
          <Row icon={Scale} title={t`Terms`} onPress={open('/legal/terms')} />
        </List>
      </Section>
    </Screen>
  );
}
