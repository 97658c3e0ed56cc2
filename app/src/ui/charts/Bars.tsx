import { Path } from '@shopify/react-native-skia';
import { useBarPath, type ChartBounds, type PointsArray } from 'victory-native';

interface Props {
  points: PointsArray;
  bounds: ChartBounds;
  width: number;
  color: string;
  /** Keeps the darkest bars apart from a dark card. */
  edge?: string;
  corner?: number;
}

export function Bars({ points, bounds, width, color, edge, corner = 3 }: Props) {
  const drawn = points.filter(({ yValue }) => yValue);
  const { path } = useBarPath(drawn, bounds, 0, { topLeft: corner, topRight: corner }, width);
  return (
    <>
      <Path path={path} color={color} />
      {edge ? <Path path={path} color={edge} style="stroke" strokeWidth={1} /> : null}
    </>
  );
}
