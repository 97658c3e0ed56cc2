import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import Smartphone from 'lucide-react-native/icons/smartphone';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Watch from 'lucide-react-native/icons/watch';
import Wind from 'lucide-react-native/icons/wind';
import { inbox } from '@/platform/inbox';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export function ShortcutsScreen() {
  const damaged = inbox.countSetAside();
  return (
    <Screen title={t`Quick logging`}>
      <Text>
        {t`One tap logs a bowel movement of your last-used type, or gas. Your diary asks later whether that was right, and until then the type is left out of your figures.`}
      </Text>
      {damaged > 0 && (
        <Notice
          tone="caution"
          text={plural(damaged, {
            one: '# quick log could not be read and was set aside. The others were added as usual.',
            other: '# quick logs could not be read and were set aside. The others were added as usual.',
          })}
        />
      )}
      {process.env.EXPO_OS === 'ios' ? <OnIos /> : process.env.EXPO_OS === 'android' ? <OnAndroid /> : <InBrowser />}
    </Screen>
  );
}

function OnIos() {
  return (
    <Section
      title={t`Where to add it`}
      note={t`None of these shows anything from your diary. Controls and widgets need iOS 18.`}
    >
      <List>
        <Row
          icon={LockKeyhole}
          title={t`Lock Screen`}
          detail={t`Touch and hold the Lock Screen, tap Customise, and swap a button at the bottom for Log or Gas. These work without unlocking.`}
        />
        <Row
          icon={ToggleRight}
          title={t`Control Centre`}
          detail={t`Open Control Centre, tap +, then Add a Control, and search for Gut Diary.`}
        />
        <Row
          icon={Smartphone}
          title={t`Action button`}
          detail={t`In the Settings app, open Action Button, swipe to Controls, and choose Log or Gas.`}
        />
        <Row
          icon={LayoutGrid}
          title={t`Widgets`}
          detail={t`Touch and hold the Home Screen, tap Edit, then Add Widget. On the Lock Screen, add it under the clock; there it works once the phone is unlocked.`}
        />
        <Row
          icon={Mic}
          title="Siri"
          detail={t`Say “Log a bowel movement in Gut Diary”, “Log a visit in Gut Diary” or “Log gas in Gut Diary”.`}
        />
        <Row
          icon={Watch}
          title="Apple Watch"
          detail={t`In the Watch app, install Gut Diary. It also offers the seven types, and keeps entries while your phone is away.`}
        />
      </List>
    </Section>
  );
}

function OnAndroid() {
  return (
    <Section title={t`Where to add it`} note={t`None of these shows anything from your diary.`}>
      <List>
        <Row
          icon={ToggleRight}
          title={t`Quick Settings`}
          detail={t`Swipe down twice from the top, tap the pencil, and add Log and Gas. On most phones they work without unlocking.`}
        />
        <Row
          icon={LayoutGrid}
          title={t`Widget`}
          detail={t`Touch and hold the home screen, tap Widgets, and choose Gut Diary.`}
        />
        <Row
          icon={Pointer}
          title={t`App icon`}
          detail={t`Touch and hold the Gut Diary icon. Drag a shortcut to the home screen to keep it there.`}
        />
      </List>
    </Section>
  );
}

function InBrowser() {
  return (
    <>
      <Section title={t`Where to add it`} note={t`The phone app also logs from the lock screen and from widgets.`}>
        <List>
          <Row
            icon={Download}
            title={t`Install Gut Diary`}
            detail={t`In your browser’s menu, choose Install or Add to Home Screen. On an iPhone the installed copy has a diary of its own: bring yours over with Backup.`}
          />
          <Row
            icon={Pointer}
            title={t`App icon`}
            detail={t`Touch and hold, or right-click, the installed icon. An iPhone offers no such shortcuts for a web app.`}
          />
        </List>
      </Section>
      <Section title={t`Links`} note={t`Bookmark either page. A link never logs by itself: it asks for one tap first.`}>
        <List>
          <Row icon={Plus} title={t`Log a bowel movement`} onPress={() => router.navigate('/quick?kind=bowel')} />
          <Row icon={Wind} title={t`Log gas`} onPress={() => router.navigate('/quick?kind=gas')} />
        </List>
      </Section>
    </>
  );
}
