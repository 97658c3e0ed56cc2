import { addMonths } from '@gut-diary/core/time/month';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDiaryQuery } from '@/state/query';
import { formatMonth } from '@/text/format';
import { homeText } from '@/text/home';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Live } from '@/ui/Live';
import { MonthSheet } from '@/ui/MonthSheet';
import { Inline } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, TOUCH } from '@/ui/theme';
import { useShownMonth } from './shownMonth';

export function MonthHeader() {
  const { month, onChange } = useShownMonth();
  const [choosing, setChoosing] = useState(false);
  return (
    <Inline gap="none" style={styles.header}>
      <Live says={formatMonth(month)} role="heading" aria-level={1} style={styles.heading}>
        <Tap label={homeText.monthButton(formatMonth(month))} onPress={() => setChoosing(true)} style={styles.month}>
          <Text variant="title" maxFontSizeMultiplier={1.2} style={styles.name}>
            {formatMonth(month)}
          </Text>
          <Icon shape={ChevronDown} color="muted" />
        </Tap>
      </Live>
      <IconButton
        repeats
        label={homeText.previousMonth}
        icon={ChevronLeft}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        repeats
        label={homeText.nextMonth}
        icon={ChevronRight}
        onPress={() => onChange(addMonths(month, 1))}
      />
      {choosing && <JumpSheet onClose={() => setChoosing(false)} />}
    </Inline>
  );
}

function JumpSheet({ onClose }: { onClose: () => void }) {
  const span = useDiaryQuery((reader) => reader.span(), []).data;
  return <MonthSheet {...useShownMonth()} firstMonth={span?.from.slice(0, 7)} onClose={onClose} />;
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingLeft: space.l, paddingRight: space.xs },
  heading: { flex: 1, alignItems: 'flex-start' },
  month: { maxWidth: '100%', minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
