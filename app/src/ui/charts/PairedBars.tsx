import { CartesianChart, type PointsArray } from 'victory-native';
import { Bars } from './Bars';

/** In points, but for `shareOfGroup`. */
const BAR = { shareOfGroup: 0.34, widest: 28, gap: 2 };

interface Props {
  /** At each place, `value` is a bar in `color`, and `other` stands beside it, if there is one. */
  groups: { value: number; other: number | null; color: string }[];
  otherColor: string;
  edgeColor: string;
}

export function PairedBars({ groups, otherColor, edgeColor }: Props) {
  const top = 1.02 * (Math.max(...groups.flatMap(({ value, other }) => [value, other ?? 0])) || 1);
  return (
    <CartesianChart
      data={groups.map(({ value, other }, place) => ({ place, value, other: other ?? 0 }))}
      xKey="place"
      yKeys={['value', 'other']}
      domain={{ x: [-0.5, groups.length - 0.5], y: [0, top] }}
      yAxis={[{ lineWidth: 0, tickCount: 0, labelOffset: 0 }]}
    >
      {({ points, chartBounds }) => {
        const width = Math.min(BAR.widest, ((chartBounds.right - chartBounds.left) / groups.length) * BAR.shareOfGroup);
        const beside = (series: PointsArray, side: number) =>
          series.map((point) => ({ ...point, x: point.x + (side * (width + BAR.gap)) / 2 }));
        const shared = { bounds: chartBounds, width };
        const values = beside(points.value, groups.some(({ other }) => other !== null) ? -1 : 0);
        return (
          <>
            <Bars {...shared} points={beside(points.other, 1)} color={otherColor} />
            {groups.map(({ color }, place) => (
              <Bars key={place} {...shared} points={values.slice(place, place + 1)} color={color} edge={edgeColor} />
            ))}
          </>
        );
      }}
    </CartesianChart>
  );
}
