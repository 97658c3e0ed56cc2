import { formatMonth } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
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
  const { step, canStep, ...shown } = useShownMonth();
  const month = formatMonth(shown.month);
  const [choosing, setChoosing] = useState(false);
  return (
    <Inline gap="none" style={styles.header}>
      <Live says={month} role="heading" aria-level={2} style={styles.heading}>
        <Tap label={t`${month}, choose a month`} onPress={() => setChoosing(true)} style={styles.month}>
          <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.name}>
            {month}
          </Text>
          <Icon shape={ChevronDown} color="muted" />
        </Tap>
      </Live>
      <IconButton
        repeats
        label={t`Previous month`}
        icon={ChevronLeft}
        disabled={!canStep(-1)}
        onPress={() => step(-1)}
      />
      <IconButton repeats label={t`Next month`} icon={ChevronRight} disabled={!canStep(1)} onPress={() => step(1)} />
      {choosing && <MonthSheet {...shown} onClose={() => setChoosing(false)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -space.s, marginVertical: -space.xs },
  heading: { flex: 1, alignItems: 'flex-start' },
  month: { maxWidth: '100%', minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
