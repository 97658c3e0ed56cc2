import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** How far text follows the system's size. What stays on screen grows less, to leave room for what scrolls. */
export const SCALE = { scrolling: 2, pinned: 1.4 };

export const TextScaleLimit = createContext(SCALE.scrolling);

export const Pinned = ({ children }: { children: ReactNode }) => (
  <TextScaleLimit value={SCALE.pinned}>{children}</TextScaleLimit>
);

/** Text is now too large for columns, which should go one under another. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > 1.3;
