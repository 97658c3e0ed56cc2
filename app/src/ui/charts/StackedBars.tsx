import { CartesianChart } from 'victory-native';
import { Bars } from './Bars';

/** In points, but for `shareOfSlot`. */
const BAR = { shareOfSlot: 0.74, widest: 32 };

interface Props {
  /** From the bottom up. Each has a value for every place, as a share of the chart's height. */
  layers: { color: string; edge?: string; values: number[] }[];
}

export function StackedBars({ layers }: Props) {
  const places = layers[0]?.values.length ?? 0;
  const topOf = (layer: number, place: number) =>
    layers.slice(0, layer + 1).reduce((sum, { values }) => sum + (values[place] ?? 0), 0);
  const keys = layers.map((_, layer) => `layer${layer}` as const);
  const data = Array.from({ length: places }, (_, place): { place: number } & Record<`layer${number}`, number> => ({
    place,
    ...Object.fromEntries(keys.map((key, layer) => [key, layers[layer]?.values[place] ? topOf(layer, place) : 0])),
  }));
  return (
    <CartesianChart
      data={data}
      xKey="place"
      yKeys={keys}
      domain={{ x: [-0.5, places - 0.5], y: [0, 1] }}
      yAxis={[{ lineWidth: 0, tickCount: 0, labelOffset: 0 }]}
    >
      {({ points, chartBounds }) => {
        const width = Math.min(BAR.widest, ((chartBounds.right - chartBounds.left) / places) * BAR.shareOfSlot);
        // Each stands on the floor, and the lower ones are drawn over it.
        return layers
          .map(({ color, edge }, layer) => (
            <Bars
              key={layer}
              points={points[`layer${layer}`] ?? []}
              bounds={chartBounds}
              width={width}
              color={color}
              edge={edge}
              corner={0}
            />
          ))
          .reverse();
      }}
    </CartesianChart>
  );
}
