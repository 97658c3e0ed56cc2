import { createContext } from 'react';
import { View, type ViewProps } from 'react-native';

/** Android's hardware keyboard reaches a control however it is hidden, unless the control itself refuses. */
export const OutOfReach = createContext(false);

/** While `when` holds, what is inside is out of sight, and neither a finger, a keyboard nor a screen reader reaches it. */
export function Inert({ when, style, children }: Pick<ViewProps, 'style' | 'children'> & { when: boolean }) {
  return (
    <View
      collapsable={false}
      aria-hidden={when}
      pointerEvents={when ? 'none' : 'auto'}
      style={[style, when && { opacity: 0 }]}
    >
      <OutOfReach value={when}>{children}</OutOfReach>
    </View>
  );
}
