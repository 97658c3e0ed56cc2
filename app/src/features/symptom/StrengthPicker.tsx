import { gradeName, GRADES, strengthOf, STRENGTHS, strengthText } from '@gut-diary/core/diary/strength';
import { strengthColor } from '@gut-diary/core/diary/strengthColors';
import { formatNumber } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { tick } from '@/platform/haptics';
import { Chip } from '@/ui/Chip';
import { Inline, Stack } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { radius, space, TOUCH, useScheme } from '@/ui/theme';

const GAP = 6;

interface Props {
  /** Names the group for screen readers. */
  label: string;
  value: number | null;
  onChange: (strength: number) => void;
}

/** A row for each word, with the numbers that it covers. */
export function StrengthPicker({ label, value, onChange }: Props) {
  const [scheme, isLarge] = [useScheme(), useLargeText()];
  return (
    <Stack role="radiogroup" aria-label={label} style={styles.gap}>
      {GRADES.map((grade) => {
        const { fill, text } = strengthColor(grade, scheme);
        return (
          <Inline key={grade} wrap style={styles.gap}>
            <Tap
              role="radio"
              label={gradeName(grade)}
              accessibilityHint={label}
              aria-checked={STRENGTHS[grade].includes(value ?? 0)}
              onPress={() => {
                tick();
                onChange(strengthOf(grade));
              }}
              style={[styles.word, { backgroundColor: fill }]}
            >
              <Text variant="strong" style={{ color: text }}>
                {gradeName(grade)}
              </Text>
            </Tap>
            <Inline style={[styles.gap, isLarge ? styles.wide : styles.numbers]}>
              {STRENGTHS[grade].map((strength) => (
                <Chip
                  key={strength}
                  role="radio"
                  label={formatNumber(strength)}
                  spokenLabel={t`${strength} of 10`}
                  accessibilityHint={strengthText(strength)}
                  checked={strength === value}
                  onPress={() => onChange(strength)}
                  style={styles.number}
                />
              ))}
            </Inline>
          </Inline>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  gap: { gap: GAP, alignItems: 'stretch' },
  word: { flexGrow: 1, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: radius.m },
  numbers: { width: 4 * TOUCH + 3 * GAP },
  wide: { width: '100%' },
  number: { flex: 1, paddingHorizontal: space.xs },
});
