import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import { t } from '@lingui/core/macro';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';
import { BloodDrop, GasDot, Strokes } from './Marks';

const bands = () => [
  { label: t`1–2 hard`, types: [1, 2] },
  { label: t`3–4 normal`, types: [3, 4] },
  { label: t`5–7 loose`, types: [5, 6, 7] },
];

const Key = ({ label, children }: { label: string; children: ReactNode }) => (
  <Inline gap="xs">
    {children}
    <Text variant="caption" color="muted">
      {label}
    </Text>
  </Inline>
);

export function Legend() {
  const { muted } = useColors();
  return (
    <Stack aria-hidden gap="xs" style={styles.legend}>
      <Inline wrap style={styles.row}>
        {bands().map(({ label, types }) => (
          <Key key={label} label={label}>
            <View style={styles.swatches}>
              {types.map((type) => (
                <View key={type} style={[styles.swatch, { backgroundColor: bristolColor(type).fill }]} />
              ))}
            </View>
          </Key>
        ))}
      </Inline>
      <Inline wrap style={styles.row}>
        <Key label={t`stools`}>
          <Strokes count={2} ink={muted} />
        </Key>
        <Key label={t`no stool`}>
          <View style={[styles.dash, { backgroundColor: muted }]} />
        </Key>
        <Key label={t({ message: 'gas', comment: 'Flatulence' })}>
          <GasDot ink={muted} />
        </Key>
        <Key label={t`blood`}>
          <BloodDrop />
        </Key>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  legend: { marginTop: space.xs },
  row: { justifyContent: 'center', rowGap: 0, columnGap: space.l },
  swatches: { flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
  swatch: { width: 8, height: 10 },
  dash: { width: 9, height: 2 },
});
