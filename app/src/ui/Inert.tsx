import { createContext, use, useDeferredValue } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** Android's hardware keyboard reaches a control however it is hidden, unless the control itself refuses. */
export const OutOfReach = createContext(false);

const propsFor = (isInert: boolean): object =>
  process.env.EXPO_OS === 'web'
    ? { inert: isInert }
    : { collapsable: false, 'aria-hidden': isInert, pointerEvents: isInert ? 'none' : 'auto' };

interface Props extends ViewProps {
  when: boolean;
  /** It is then out of sight too, but still laid out, so that showing it is quick. */
  hides?: boolean;
}

/** While `when` holds, neither a finger, a keyboard nor a screen reader reaches what is inside. */
export function Inert({ when, hides, style, children, ...props }: Props) {
  const isOutOfReach = useDeferredValue(when && process.env.EXPO_OS === 'android');
  return (
    <View {...props} {...propsFor(when)} style={[style, when && hides && styles.hidden]}>
      <OutOfReach value={use(OutOfReach) || isOutOfReach}>{children}</OutOfReach>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: process.env.EXPO_OS === 'web' ? ({ visibility: 'hidden' } as ViewStyle) : { opacity: 0 },
});
