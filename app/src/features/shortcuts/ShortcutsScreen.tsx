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
import { shortcuts, type SurfaceName } from '@/text/shortcuts';
import { Section } from '@/ui/Card';
import type { IconShape } from '@/ui/Icon';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

const ICONS: Record<SurfaceName, IconShape> = {
  control: ToggleRight,
  tiles: ToggleRight,
  lockScreen: LockKeyhole,
  actionButton: Smartphone,
  widget: LayoutGrid,
  voice: Mic,
  watch: Watch,
  launcher: Pointer,
  install: Download,
};

const PLATFORM = process.env.EXPO_OS as keyof typeof shortcuts.surfaces;

export function ShortcutsScreen() {
  const damaged = inbox.countSetAside();
  return (
    <Screen title={shortcuts.title}>
      <Text>{shortcuts.intro}</Text>
      {damaged > 0 && <Notice tone="caution" text={shortcuts.damaged(damaged)} />}
      <Section title={shortcuts.surfacesHeading} note={shortcuts.note[PLATFORM]}>
        <List>
          {shortcuts.surfaces[PLATFORM].map(({ name, title, steps }) => (
            <Row key={name} icon={ICONS[name]} title={title} detail={steps} />
          ))}
        </List>
      </Section>
      {PLATFORM === 'web' && (
        <Section title={shortcuts.links.heading} note={shortcuts.links.note}>
          <List>
            <Row icon={Plus} title={shortcuts.quick.name.bowel} onPress={() => router.navigate('/quick?kind=bowel')} />
            <Row icon={Wind} title={shortcuts.quick.name.gas} onPress={() => router.navigate('/quick?kind=gas')} />
          </List>
        </Section>
      )}
    </Screen>
  );
}
