import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useColors } from '@/ui/theme';

const MOST_STROKES = 5;

interface Props {
  ink: string;
  style?: ViewStyle;
}

/** One for each stool. */
export const Strokes = ({ count, ink, style }: Props & { count: number }) => (
  <View style={[styles.strokes, style]}>
    {Array.from({ length: Math.min(count, MOST_STROKES) }, (_, index) => (
      <View key={index} style={[styles.stroke, { backgroundColor: ink }]} />
    ))}
  </View>
);

export const GasDot = ({ ink, style }: Props) => <View style={[styles.dot, { backgroundColor: ink }, style]} />;

export function BloodDrop({ style }: Pick<Props, 'style'>) {
  const { card, danger } = useColors();
  return <View style={[styles.drop, { borderColor: card, backgroundColor: danger }, style]} />;
}

const styles = StyleSheet.create({
  strokes: { flexDirection: 'row', gap: 2 },
  stroke: { width: 2, height: 8, borderRadius: 1 },
  dot: { width: 6, height: 6, borderRadius: 3 },
  // A disc with one square corner, turned to point up.
  drop: {
    width: 11,
    height: 11,
    borderRadius: 6,
    borderTopLeftRadius: 0,
    borderWidth: 1.5,
    transform: [{ rotate: '45deg' }],
  },
});
