import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FRAME_WIDTH, themed } from '@/ui/theme';

/** Keeps the app phone-shaped and clear of the status bar. */
export function Frame({ centred, children }: { centred?: boolean; children?: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.window, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View role={centred ? 'main' : undefined} style={styles.frame}>
        {centred ? (
          <ScrollView tabIndex={process.env.EXPO_OS === 'web' ? 0 : undefined} contentContainerStyle={styles.centred}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  frame: { flex: 1, width: '100%', maxWidth: FRAME_WIDTH },
  centred: { flexGrow: 1, justifyContent: 'center' },
}));
