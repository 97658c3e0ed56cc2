import { createContext, use, useDeferredValue } from 'react';
import { View, type ViewProps } from 'react-native';

/** Android's hardware keyboard reaches a control however it is hidden, unless the control itself refuses. */
export const OutOfReach = createContext(false);

const propsFor = (isInert: boolean): object =>
  process.env.EXPO_OS === 'web'
    ? { inert: isInert }
    : { collapsable: false, 'aria-hidden': isInert, pointerEvents: isInert ? 'none' : 'auto' };

/** While `when` holds, neither a finger, a keyboard nor a screen reader reaches what is inside. */
export function Inert({ when, children, ...props }: ViewProps & { when: boolean }) {
  const isOutOfReach = useDeferredValue(when && process.env.EXPO_OS === 'android');
  return (
    <View {...props} {...propsFor(when)}>
      <OutOfReach value={use(OutOfReach) || isOutOfReach}>{children}</OutOfReach>
    </View>
  );
}
