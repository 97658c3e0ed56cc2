import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

const PART_HEIGHT = 40;
const CONTENT_HEIGHT = 500;
const SLIDE_MS = 300;

const laidOut = new WeakSet();

const viewsIn = (sheet, test) => sheet.findAll((view) => typeof view.type === 'string' && test(view.props));

/** Gives a new sheet the sizes that a phone's layout would, and fails unless the library then slides it into view. */
export async function slideSheetsIn() {
  const { width, height } = Dimensions.get('window');
  for (const sheet of screen.UNSAFE_root.findAll(({ type }) => type === BottomSheet.type)) {
    const [frame, ...parts] = viewsIn(sheet, ({ onLayout }) => onLayout);
    if (laidOut.has(frame)) continue;
    laidOut.add(frame);
    const layOut = (view, height) => view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width, height } } });
    await act(async () => {
      layOut(frame, height);
      for (const part of parts) layOut(part, PART_HEIGHT);
      for (const { props } of viewsIn(sheet, ({ onContentSizeChange }) => onContentSizeChange))
        props.onContentSizeChange(width, CONTENT_HEIGHT);
    });
    await act(() => jest.advanceTimersByTimeAsync(SLIDE_MS));
    expect(sheet.props.animatedIndex.get()).toBe(0);
  }
}
