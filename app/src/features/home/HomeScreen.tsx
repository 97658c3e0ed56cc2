import { formatLongDay } from '@gut-diary/core/text/format';
import type { Day } from '@gut-diary/core/time/day';
import { monthOf } from '@gut-diary/core/time/month';
import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, type ReactNode } from 'react';
import { useToday } from '@/state/clock';
import { useIsSample } from '@/state/diary';
import { openSheet, type SheetRequest } from '@/state/sheets';
import { IconButton } from '@/ui/Button';
import { LogButtons } from '@/ui/LogButtons';
import { Screen } from '@/ui/Screen';
import { Inline } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Calendar } from './Calendar';
import { chooseMonth } from './shownMonth';
import { Today } from './Today';

interface Props {
  /** Above today. */
  urgent: ReactNode;
  /** Cards between today and the month. */
  children: ReactNode;
  /** Cards under the month. */
  after: ReactNode;
}

export function HomeScreen({ urgent, children, after }: Props) {
  const today = useToday();
  const thisMonth = monthOf(today);

  // The other diary may have nothing in the month that was chosen.
  const isSample = useIsSample();
  useEffect(() => chooseMonth(null), [isSample]);

  // These buttons log for today, so the month must be the one with its tile.
  function logToday(sheet: SheetRequest) {
    chooseMonth(null);
    openSheet(sheet);
  }

  // An import comes back here with a month that shows what it brought.
  const { month: linked } = useLocalSearchParams<{ month?: string }>();
  useEffect(() => {
    if (!linked) return;
    if (/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/.test(linked)) chooseMonth(linked < thisMonth ? linked : null);
    router.setParams({ month: undefined });
  }, [linked, thisMonth]);

  return (
    <Screen tab title={t`Diary`} header={<Header today={today} />} footer={<LogButtons onAdd={logToday} />}>
      {urgent}
      <Today />
      {children}
      <Calendar />
      {after}
    </Screen>
  );
}

function Header({ today }: { today: Day }) {
  return (
    <Inline
      gap="none"
      style={{ minHeight: 60, paddingLeft: space.l, paddingRight: space.s, paddingVertical: space.xs }}
    >
      <Inline wrap grow style={{ alignItems: 'baseline', rowGap: 0 }}>
        <Heading level={1}>{t`Today`}</Heading>
        <Text variant="small" color="muted">
          {formatLongDay(today)}
        </Text>
      </Inline>
      <IconButton label={t`Search`} icon={Search} onPress={() => router.navigate('/search')} />
      <IconButton label={t`Settings`} icon={Settings} onPress={() => router.navigate('/settings')} />
    </Inline>
  );
}
