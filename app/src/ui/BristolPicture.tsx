import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius } from './theme';

const dot = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** On a 48 by 48 grid: a solid shape, and lines cut into it. */
const DRAWINGS = [
  {
    shape:
      dot(13, 18, 4.6) + dot(25, 14, 4) + dot(35, 21, 4.8) + dot(23, 26, 4.4) + dot(13, 32, 3.8) + dot(31, 34, 4.2),
  },
  {
    shape:
      dot(11, 31, 6) +
      dot(16, 24, 6) +
      dot(20, 30, 5.5) +
      dot(25, 20, 6.2) +
      dot(29, 26, 5.6) +
      dot(34, 16, 5.6) +
      dot(38, 21, 5),
    lines: 'M12 26q4 1 4.5 5.5M20 20q3.5 2 3.5 7M29 16q3 2 3.5 6',
  },
  {
    shape: 'M9.5 24.5L32 13.5a7.3 7.3 0 0 1 6.5 13L16 37.5a7.3 7.3 0 0 1-6.5-13z',
    lines: 'M14 22.5l2.5 2-.3 2.8 2 1M25 33l-1-3 1.2-2M27 16l.8 3 2.4 1.4M36 27.5l-2.2-1.8',
  },
  {
    shape: 'M6 29c1-9 8-13 16-10 5 2 8 1 10.5-3 3-4.5 10-2 9 4-1.5 10-9 15-18 12-4-1.4-6-1-7.5 1.5C13 38 5.3 36 6 29z',
  },
  {
    shape:
      'M5.5 29c-.5-4.5 4-7.5 8.5-6.5s6 6.5 2 9.5-10 1.5-10.5-3zM17 15.5c1-4.5 8-6 12.5-3s3 8.5-2.5 9-11-2-10-6zM22.5 33c.5-4.5 7.5-7 12-5s4.5 8-1 9.5-11.5-.5-11-4.5zM34 21c.5-3 4.5-4 7-2s1.5 5.5-2 5.8-5.4-1.3-5-3.8z',
  },
  {
    shape:
      'M8 28l-1.5-4 4-1.5.5-4.5 4.5.5 2.5-4 4 2 4-2.5 2.5 3.5 5-.5.5 4 5 1.5-1 4 3 3-4 2-1 4-5-1-3.5 3-4-2.5-4.5 2-2.5-3.5-5 .5z' +
      dot(38, 14.5, 1.8) +
      dot(8.5, 14, 1.4),
    lines: 'M16 25l2.5 1.5M25 22l2 1.5M23 30l2.5-1M31 27.5l2 .8',
  },
  {
    shape: 'M7 19q4.25-4 8.5 0t8.5 0 8.5 0 8.5 0v15a6 6 0 0 1-6 6H13a6 6 0 0 1-6-6z',
    lines: 'M7 26q4.25-4 8.5 0t8.5 0 8.5 0 8.5 0M7 33q4.25-4 8.5 0t8.5 0 8.5 0 8.5 0',
  },
];

/** A type's drawing alone, for a ground of its colour. */
export function BristolShape({ type, width, height }: { type: number; width: number | '100%'; height: number }) {
  const { fill, text } = bristolColor(type);
  const { shape, lines } = DRAWINGS[type - 1] ?? {};
  return (
    <Svg width={width} height={height} viewBox="3 5 42 40">
      <Path d={shape} fill={text} fillOpacity={0.88} />
      {lines ? (
        <Path d={lines} stroke={fill} strokeWidth={1.4} strokeLinecap="round" strokeLinejoin="round" fill="none" />
      ) : null}
    </Svg>
  );
}

/** A type's own drawing on its colour. It is decoration: the caller says the type in words. */
export function BristolPicture({ type, size }: { type: number; size: number }) {
  const ground = { borderRadius: Math.min(radius.m, size / 4), backgroundColor: bristolColor(type).fill };
  return (
    <View aria-hidden style={[ground, { width: size, height: size, alignItems: 'center', justifyContent: 'center' }]}>
      <BristolShape type={type} width={size * 0.86} height={size * 0.86} />
    </View>
  );
}
