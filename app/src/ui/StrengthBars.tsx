import { GRADES, type Grade } from '@gut-diary/core/diary/strength';
import { View } from 'react-native';

/** One, two or three rising bars, so that a strength never rests on colour alone. Null fills none. */
export const StrengthBars = ({ grade, ink, size }: { grade: Grade | null; ink: string; size: number }) => (
  <View style={{ flexDirection: 'row', alignItems: 'flex-end', gap: size / 8 }}>
    {GRADES.map((bar) => (
      <View
        key={bar}
        style={{
          width: size / 4,
          height: (size * (bar + 0.5)) / 3.5,
          borderRadius: size / 10,
          backgroundColor: ink,
          opacity: bar <= (grade ?? 0) ? 1 : 0.25,
        }}
      />
    ))}
  </View>
);
