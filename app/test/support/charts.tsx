import { View } from 'react-native';

const SIZE = 100;

/** Skia's engine is native. Here a path is a view that keeps what it would draw. */
export const skia = { Path: ({ path, style }) => (style ? null : <View testID="bars" values={path} />) };

/** victory-native, laying its points out evenly. A bar path is just the values of its bars. */
export const victory = {
  CartesianChart({ data, yKeys, children }) {
    const pointsOf = (key) => data.map((datum, place) => ({ x: (SIZE * place) / data.length, yValue: datum[key] }));
    const points = Object.fromEntries(yKeys.map((key) => [key, pointsOf(key)]));
    const chart = children({ points, chartBounds: { left: 0, right: SIZE } });
    return <View testID={yKeys.includes('other') ? 'months' : yKeys.includes('y') ? 'line' : 'days'}>{chart}</View>;
  },
  Line: () => null,
  useBarPath: (points) => ({ path: points.map(({ yValue }) => yValue) }),
};
