import { Path } from '@shopify/react-native-skia';
import { CartesianChart, useBarPath, type ChartBounds, type PointsArray } from 'victory-native';

/** In points, but for `shareOfGroup`. */
const BAR = { shareOfGroup: 0.34, widest: 28, gap: 2 };
const CORNERS = { topLeft: 3, topRight: 3 };

interface Props {
  /** At each place, `value` is a bar in `color`, and `other` stands beside it. */
  groups: { value: number; other: number; color: string }[];
  otherColor: string;
  /** Keeps the darkest bars apart from a dark card. */
  edgeColor: string;
}

export function PairedBars({ groups, otherColor, edgeColor }: Props) {
  const top = 1.02 * (Math.max(...groups.flatMap(({ value, other }) => [value, other])) || 1);
  return (
    <CartesianChart
      data={groups.map(({ value, other }, place) => ({ place, value, other }))}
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
        const values = beside(points.value, -1);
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

function Bars(props: { points: PointsArray; bounds: ChartBounds; width: number; color: string; edge?: string }) {
  const drawn = props.points.filter(({ yValue }) => yValue);
  const { path } = useBarPath(drawn, props.bounds, 0, CORNERS, props.width);
  return (
    <>
      <Path path={path} color={props.color} />
      {props.edge ? <Path path={path} color={props.edge} style="stroke" strokeWidth={1} /> : null}
    </>
  );
}
