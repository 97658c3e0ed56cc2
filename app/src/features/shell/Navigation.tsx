import { t } from '@lingui/core/macro';
import { Stack } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClockAfterWrites } from '@/state/clock';
import { useReopenedDraft } from '@/state/draft';
import { Icon } from '@/ui/Icon';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed, useColors } from '@/ui/theme';

const ICONS = { index: CalendarDays, statistics: ChartColumn, insights: Lightbulb, care: Stethoscope, groups: Users };
const NAMES = Object.keys(ICONS) as Name[];

type Name = keyof typeof ICONS;
type TabsProps = Pick<BottomTabBarProps, 'navigation'>;

export function RootStack() {
  useClockAfterWrites();
  useReopenedDraft();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: useColors().page } }} />
  );
}

export function MainTabs() {
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: useColors().page } }}
      tabBar={({ state, navigation }) => <TabBar current={state.routes[state.index]?.name} navigation={navigation} />}
    >
      {NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
      {/* Opened from Home. It keeps the bar, and has no place on it. */}
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}

function TabBar({ current, navigation }: TabsProps & { current: string | undefined }) {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {NAMES.map((name) => (
          <Tab key={name} name={name} selected={name === current} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}

function Tab({ name, selected, navigation }: TabsProps & { name: Name; selected: boolean }) {
  const styles = useStyles();
  const label = {
    index: t`Diary`,
    statistics: t`Statistics`,
    insights: t`Insights`,
    care: t({ message: 'Care', comment: 'Medicines, tests and the doctor' }),
    groups: t`Groups`,
  }[name];
  const color = selected ? 'accent' : 'muted';
  return (
    <Tap
      // VoiceOver has no tab, and would read it as plain text.
      role={process.env.EXPO_OS === 'ios' ? 'button' : 'tab'}
      label={label}
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <View style={[styles.icon, selected && styles.selected]}>
        <Icon shape={ICONS[name]} color={color} />
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  // A long name takes a little room from the others.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingTop: 6, paddingBottom: 5 },
  icon: { paddingHorizontal: space.l, paddingVertical: space.xs, borderRadius: radius.round },
  selected: { backgroundColor: colors.accentWash },
}));
