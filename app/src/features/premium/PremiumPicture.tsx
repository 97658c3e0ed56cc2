import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { radius, useColors } from '@/ui/theme';

const BARS = [8, 14, 30, 42, 24, 17, 9];
const EVIDENCE = [52, 32, 15];

/** A ranked list, a report and a conversation. */
export function PremiumPicture() {
  const colors = useColors();
  const sheet = { fill: colors.card, stroke: colors.rule, rx: 8 };
  const line = { height: 4, rx: 2, fill: colors.rule };
  return (
    <View aria-hidden style={{ borderRadius: radius.m, backgroundColor: colors.accentWash, overflow: 'hidden' }}>
      <Svg width="100%" height={132} viewBox="0 0 340 132" preserveAspectRatio="xMidYMax meet">
        <G transform="rotate(-5 70 90)">
          <Rect x={24} y={40} width={96} height={110} {...sheet} />
          {EVIDENCE.map((width, index) => (
            <G key={width} transform={`translate(36 ${56 + index * 24})`}>
              <Rect width={30} {...line} />
              <Rect y={8} width={width} height={6} rx={3} fill={index ? colors.outline : colors.accent} />
            </G>
          ))}
        </G>
        <G transform="rotate(5 270 90)">
          <Rect x={220} y={40} width={96} height={110} {...sheet} />
          <Circle cx={244} cy={63} r={6} fill={colors.outline} />
          <Rect x={254} y={54} width={50} height={18} rx={7} fill={colors.sunken} />
          <Rect x={246} y={79} width={58} height={18} rx={7} fill={colors.accent} />
          <Circle cx={244} cy={113} r={6} fill={colors.outline} />
          <Rect x={254} y={104} width={38} height={18} rx={7} fill={colors.sunken} />
        </G>
        <Rect x={110} y={16} width={120} height={130} {...sheet} stroke={colors.outline} />
        <Rect x={123} y={29} width={58} height={7} rx={3.5} fill={colors.accent} />
        <Rect x={123} y={42} width={84} {...line} />
        {BARS.map((height, index) => (
          <Rect
            key={index}
            x={123 + index * 14}
            y={100 - height}
            width={10}
            height={height}
            rx={2}
            fill={bristolColor(index + 1).fill}
          />
        ))}
        <Rect x={123} y={109} width={94} {...line} />
        <Rect x={123} y={119} width={66} {...line} />
      </Svg>
    </View>
  );
}
