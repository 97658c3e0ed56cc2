import { CartesianChart, Line, Scatter } from 'victory-native';

/** In points. Among many readings the dots shrink, so that the line still shows. */
const DOT = { few: 4, many: 2, manyFrom: 40 };

interface Props {
  /** From left to right, as shares of the chart's width and height. A limit is drawn as a ring. */
  places: { x: number; y: number; isLimit: boolean }[];
  color: string;
  ground: string;
  /** Kept clear on every side, for the dots at the edges. */
  inset: number;
}

export function DottedLine({ places, color, ground, inset }: Props) {
  const radius = places.length < DOT.manyFrom ? DOT.few : DOT.many;
  return (
    <CartesianChart
      data={places.map(({ x, y, isLimit }) => ({ x, y, limit: isLimit ? y : null }))}
      xKey="x"
      yKeys={['y', 'limit']}
      domain={{ x: [0, 1], y: [0, 1] }}
      padding={inset}
      yAxis={[{ lineWidth: 0, tickCount: 0, labelOffset: 0 }]}
      renderOutside={({ points }) => (
        <>
          <Scatter points={points.y} radius={radius} color={color} />
          <Scatter points={points.limit} radius={radius * 0.6} color={ground} />
        </>
      )}
    >
      {({ points }) => <Line points={points.y} color={color} strokeWidth={2} />}
    </CartesianChart>
  );
}
