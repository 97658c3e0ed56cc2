import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/** Under any other, the router drops the layout of the screen behind, and going back has to make it again. */
export const presentation = 'transparentModal';

export const screenLayout = ({ children }: { children: ReactNode }) => <Scene>{children}</Scene>;

/** Takes a screen that is behind out of sight and out of the keyboard's reach, and keeps its layout. */
function Scene({ children }: { children: ReactNode }) {
  const isInFront = useIsFocused();
  return <View style={[styles.scene, !isInFront && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, behind: { contentVisibility: 'hidden' } as ViewStyle });
