import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { homeText } from '@/text/home';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';
import { BloodDrop, GasDot, Strokes } from './Marks';

const text = homeText.legend;

const BANDS = [
  { label: text.hard, types: [1, 2] },
  { label: text.normal, types: [3, 4] },
  { label: text.loose, types: [5, 6, 7] },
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
        {BANDS.map(({ label, types }) => (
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
        <Key label={text.stools}>
          <Strokes count={2} ink={muted} />
        </Key>
        <Key label={text.none}>
          <View style={[styles.dash, { backgroundColor: muted }]} />
        </Key>
        <Key label={text.gas}>
          <GasDot ink={muted} />
        </Key>
        <Key label={text.blood}>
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
