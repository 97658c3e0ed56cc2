import { useEffect, useRef } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

/** Until the screen or sheet has made room for the keyboard. */
const SETTLE_MS = 300;

const LABEL_HEIGHT = 28;

/** A screen or sheet shrinks for the keyboard but would leave the focused field under its footer. This scrolls to it. */
export function useRevealField<Scroller extends { scrollTo(place: { y: number }): void }>() {
  const scroll = useRef<Scroller>(null);
  const content = useRef<View>(null);
  useEffect(() => {
    function reveal() {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y) =>
        scroll.current?.scrollTo({ y: Math.max(0, y - LABEL_HEIGHT) }),
      );
    }
    const shown = Keyboard.addListener('keyboardDidShow', () => setTimeout(reveal, SETTLE_MS));
    return () => shown.remove();
  }, []);
  return { scroll, content };
}
