import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FRAME_WIDTH, themed } from '@/ui/theme';

/** Keeps the app phone-shaped and clear of the status bar. */
export function Frame({ centred, children }: { centred?: boolean; children?: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={[styles.window, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View role={centred ? 'main' : undefined} style={[styles.frame, centred && styles.centred]}>
        {children}
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = themed((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  frame: { flex: 1, width: '100%', maxWidth: FRAME_WIDTH },
  centred: { justifyContent: 'center' },
}));
