import { useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { announce } from '@/platform/announce';

/** Phones' screen readers ignore `role="alert"`, so what appears or changes has to be said aloud. */
export function useAnnouncement(text: string | undefined, { changesOnly = false } = {}): void {
  const said = useRef(changesOnly ? text : undefined);
  useEffect(() => {
    if (text && text !== said.current) announce(text);
    said.current = text;
  }, [text]);
}

/** A part of the screen that changes by itself, or away from the finger. `says` is what it now shows. */
export function Live({ says, ...props }: ViewProps & { says?: string }) {
  useAnnouncement(says, { changesOnly: true });
  // Android has live regions too, and would say it twice.
  return <View {...props} aria-live={process.env.EXPO_OS === 'web' ? 'polite' : undefined} />;
}
