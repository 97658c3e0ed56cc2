import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

/** Until the sheet has made room for the keyboard. */
const SETTLE_MS = 300;

/** The sheet shrinks for the keyboard but would leave the focused field under its footer. This scrolls to it. */
export function useRevealField() {
  const scroll = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  useEffect(() => {
    function reveal() {
      if (!content.current) return;
      // The content starts below the title, which leaves room for the field's label.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y) =>
        scroll.current?.scrollTo({ y }),
      );
    }
    const shown = Keyboard.addListener('keyboardDidShow', () => setTimeout(reveal, SETTLE_MS));
    return () => shown.remove();
  }, []);
  return { scroll, content };
}
