import { StyleSheet, View, type DimensionValue } from 'react-native';
import { BAR, topOf, type BarsProps } from './barShape';

/** The phones' chart in plain views. A browser's Skia is 8 MB of WebAssembly, which holds up the screen as it starts. */
export function Bars({ groups, otherColor, edgeColor }: BarsProps) {
  const top = topOf(groups);
  const heightOf = (value: number): DimensionValue => `${(100 * value) / top}%`;
  return (
    <View style={styles.chart}>
      {groups.map(({ value, other, color }, place) => (
        <View key={place} style={styles.group}>
          <View
            testID="bar"
            style={[
              styles.bar,
              { height: heightOf(value), backgroundColor: color, boxShadow: `inset 0 0 0 1px ${edgeColor}` },
            ]}
          />
          <View testID="bar" style={[styles.bar, { height: heightOf(other), backgroundColor: otherColor }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, flexDirection: 'row' },
  group: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: BAR.gap },
  bar: {
    width: `${100 * BAR.shareOfGroup}%`,
    maxWidth: BAR.widest,
    borderTopLeftRadius: BAR.corner,
    borderTopRightRadius: BAR.corner,
  },
});
