import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { homeText } from '@/text/home';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';

const BANDS = [
  { label: homeText.legend.hard, types: [1, 2] },
  { label: homeText.legend.normal, types: [3, 4] },
  { label: homeText.legend.loose, types: [5, 6, 7] },
];

export const Legend = memo(function Legend() {
  const colors = useColors();
  return (
    <Inline aria-hidden wrap spread gap="xs" style={styles.legend}>
      {BANDS.map(({ label, types }) => (
        <Inline key={label} gap="xs">
          <View style={styles.swatches}>
            {types.map((type) => (
              <View key={type} style={[styles.swatch, { backgroundColor: bristolColor(type).fill }]} />
            ))}
          </View>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Inline>
      ))}
      <Inline gap="xs">
        <View style={[styles.dot, { backgroundColor: colors.muted }]} />
        <Text variant="caption" color="muted">
          {homeText.legend.gas}
        </Text>
      </Inline>
    </Inline>
  );
});

const styles = StyleSheet.create({
  legend: { marginTop: space.xs },
  swatches: { flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
  swatch: { width: 8, height: 10 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
