import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone moves its screen reader to a new screen by itself. */
export const useScreenFocus = (_isInFront: boolean): Ref<View> => null;
