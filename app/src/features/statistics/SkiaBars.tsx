import { Path } from '@shopify/react-native-skia';
import { CartesianChart, useBarPath, type ChartBounds, type PointsArray } from 'victory-native';
import { BAR, topOf, type BarsProps } from './barShape';

const CORNERS = { topLeft: BAR.corner, topRight: BAR.corner };

/** The only module that imports Skia and victory-native. Labels are text outside the canvas. */
export default function SkiaBars({ groups, otherColor, edgeColor }: BarsProps) {
  return (
    <CartesianChart
      data={groups.map(({ value, other }, place) => ({ place, value, other }))}
      xKey="place"
      yKeys={['value', 'other']}
      domain={{ x: [-0.5, groups.length - 0.5], y: [0, topOf(groups)] }}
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
