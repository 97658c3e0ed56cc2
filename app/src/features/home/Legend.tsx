import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import { gradeName, GRADES } from '@gut-diary/core/diary/strength';
import { strengthColor } from '@gut-diary/core/diary/strengthColors';
import { t } from '@lingui/core/macro';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space, useColors, useScheme } from '@/ui/theme';
import { BloodDrop, GasDot, PeriodMark, SymptomMark } from './Marks';
import type { MonthView } from './shownMonth';

const Key = ({ label, children }: { label: string; children: ReactNode }) => (
  <Inline gap="xs">
    {children}
    <Text variant="caption" color="muted">
      {label}
    </Text>
  </Inline>
);

export function Legend({ view }: { view: MonthView }) {
  const [{ muted }, scheme] = [useColors(), useScheme()];
  const ofStools = view === 'stools';
  const scale = ofStools
    ? [
        { label: t`1–2 hard`, colors: [1, 2].map(bristolColor) },
        { label: t`3–4 normal`, colors: [3, 4].map(bristolColor) },
        { label: t`5–7 loose`, colors: [5, 6, 7].map(bristolColor) },
      ]
    : GRADES.map((grade) => ({ label: gradeName(grade), colors: [strengthColor(grade, scheme)] }));
  return (
    <Stack aria-hidden gap="xs">
      <Inline wrap style={styles.row}>
        {scale.map(({ label, colors }) => (
          <Key key={label} label={label}>
            <View style={styles.swatches}>
              {colors.map(({ fill }) => (
                <View key={fill} style={{ flex: 1, backgroundColor: fill }} />
              ))}
            </View>
          </Key>
        ))}
      </Inline>
      <Inline wrap style={styles.row}>
        <Key label={ofStools ? t`no stool` : t`no symptoms`}>
          <View style={[styles.dash, { backgroundColor: muted }]} />
        </Key>
        {ofStools ? (
          <>
            <Key label={t({ message: 'gas', comment: 'Flatulence' })}>
              <GasDot ink={muted} />
            </Key>
            <Key label={t`bad symptom`}>
              <SymptomMark grade={2} />
            </Key>
          </>
        ) : (
          <Key label={t({ message: 'period', context: 'menstruation' })}>
            <PeriodMark />
          </Key>
        )}
        <Key label={t`blood`}>
          <BloodDrop />
        </Key>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', rowGap: 0, columnGap: space.l },
  swatches: { width: 18, height: 10, flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
  dash: { width: 9, height: 2 },
});
