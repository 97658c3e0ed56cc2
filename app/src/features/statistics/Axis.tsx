import type { StyleProp, TextStyle } from 'react-native';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';

export const AxisLabel = ({ style, children }: { style?: StyleProp<TextStyle>; children: string }) => (
  <Text variant="caption" color="muted" center maxFontSizeMultiplier={1.1} style={style}>
    {children}
  </Text>
);

/** Under a chart: one for each bar, or a few spread from its start to its end. */
export const AxisLabels = ({ labels, underEach }: { labels: string[]; underEach?: boolean }) => (
  <Inline gap="none" spread>
    {labels.map((label, place) => (
      <AxisLabel key={place} style={underEach && { flex: 1 }}>
        {label}
      </AxisLabel>
    ))}
  </Inline>
);
