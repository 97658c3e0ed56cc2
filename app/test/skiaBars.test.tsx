/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup';
import { Path } from '@shopify/react-native-skia';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PairedBars } from '@/ui/charts/PairedBars';

jest.unmock('victory-native');
// The chart's gestures would go on updating it after a test.
jest.useFakeTimers();

// The library rounds the scale up to 2.2, so a value of 2 is 100 points high.
const HEIGHT = 110;

/** Takes each group's two values. The chosen month's bars are coloured by their place. */
function draw(pairs, width) {
  const groups = pairs.map(([value, other], place) => ({ value, other, color: `colour ${place}` }));
  render(<PairedBars groups={groups} otherColor="grey" edgeColor="white" />);
  const [frame] = screen.UNSAFE_root.findAll(({ props }) => props.onLayout);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width, height: HEIGHT } } });
}

const pathsIn = (color) =>
  screen
    .UNSAFE_getAllByType(Path)
    .flatMap(({ props }) => (props.color === color && !props.path.isEmpty() ? props.path : []));

const boxesIn = (color) =>
  pathsIn(color).map((path) => {
    const { x, y, width, height } = path.getBounds();
    const [left, right, top, bottom] = [x, x + width, y, y + height].map((edge) => Number(edge.toFixed(1)));
    return { left, right, top, bottom };
  });

test('both months stand on one scale, on either side of their column’s middle', () => {
  draw(
    [
      [2, 0],
      [0.5, 1],
      [0, 0],
    ],
    150,
  );

  expect(boxesIn('colour 0')).toEqual([{ left: 7, right: 24, top: 10, bottom: HEIGHT }]);
  expect(boxesIn('colour 1')).toEqual([{ left: 57, right: 74, top: 85, bottom: HEIGHT }]);
  expect(boxesIn('grey')).toEqual([{ left: 76, right: 93, top: 60, bottom: HEIGHT }]);
  expect(boxesIn('colour 2')).toEqual([]);
  expect(boxesIn('white')).toEqual([...boxesIn('colour 0'), ...boxesIn('colour 1')]);
});

test('a wide chart keeps its bars narrow, and rounds only their tops', () => {
  draw([[0.5, 2]], 400);

  expect(boxesIn('colour 0')).toEqual([{ left: 171, right: 199, top: 85, bottom: HEIGHT }]);
  expect(boxesIn('grey')).toEqual([{ left: 201, right: 229, top: 10, bottom: HEIGHT }]);
  const [bar] = pathsIn('grey');
  expect([2.2, HEIGHT - 0.2].map((y) => bar.contains(201.2, y))).toEqual([false, true]);
});

test('months with nothing to count draw nothing', () => {
  draw([[0, 0]], 150);
  expect(['colour 0', 'grey', 'white'].flatMap(pathsIn)).toEqual([]);
});
