import type { Grade } from '@gut-diary/core/diary/strength';
import { PERIOD_COLOR, strengthColor } from '@gut-diary/core/diary/strengthColors';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, schemes } from '@/ui/theme';

// A mark in a colour of its own sits on paper in both themes, so that it shows on a tile of any colour.
const { card: PAPER, danger: BLOOD } = schemes.light;

export const GasDot = ({ ink, style }: { ink: string; style?: ViewStyle }) => (
  <View style={[styles.dot, { backgroundColor: ink }, style]} />
);

export const BloodDrop = () => (
  <View style={styles.badge}>
    <View style={styles.drop} />
  </View>
);

export const SymptomMark = ({ grade }: { grade: Grade }) => (
  <View style={styles.badge}>
    <View style={[styles.diamond, { backgroundColor: strengthColor(grade).fill }]} />
  </View>
);

export const PeriodMark = () => (
  <View style={styles.badge}>
    <View style={styles.ring} />
  </View>
);

const styles = StyleSheet.create({
  dot: { width: 5, height: 5, borderRadius: radius.round },
  badge: {
    width: 14,
    height: 14,
    marginLeft: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: PAPER,
  },
  // A disc with one square corner, turned to point up.
  drop: {
    width: 8,
    height: 8,
    marginTop: 2,
    borderRadius: 4,
    borderTopLeftRadius: 0,
    backgroundColor: BLOOD,
    transform: [{ rotate: '45deg' }],
  },
  diamond: { width: 7, height: 7, borderRadius: 1, transform: [{ rotate: '45deg' }] },
  ring: { width: 9, height: 9, borderRadius: radius.round, borderWidth: 2, borderColor: PERIOD_COLOR.light },
});
