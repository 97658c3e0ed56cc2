import { BottomSheetFooter, type BottomSheetBackgroundProps, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, use, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from './Stack';
import { acceptTap } from './TapShield';
import { Pinned } from './textScale';
import { radius, space, themed } from './theme';

/** The library takes its footer as a component, and would mount a new one afresh, so what it holds comes this way. */
export const FooterContent = createContext<{ footer?: ReactNode; onHeight?: (height: number) => void }>({});

export function Handle() {
  return <View style={useStyles().handle} />;
}

export function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function Backdrop({ index, onPress }: { index: SharedValue<number>; onPress: () => void }) {
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, index.value + 1) }), [index]);
  // Not a Pressable, which could take the focus though it is hidden.
  return (
    <Animated.View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => acceptTap(event) && onPress()}
      style={[useStyles().backdrop, fade]}
    />
  );
}

export function Footer(props: BottomSheetFooterProps) {
  const styles = useStyles();
  const { footer, onHeight } = use(FooterContent);
  const view = useRef<View>(null);
  // Sooner than `onLayout`, so that the sheet is first measured with room for it.
  useLayoutEffect(() => onHeight?.(view.current?.getBoundingClientRect().height ?? 0), [onHeight]);
  return (
    <BottomSheetFooter {...props}>
      <Stack
        ref={view}
        gap="s"
        onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: Math.max(space.m, useSafeAreaInsets().bottom) }]}
      >
        <Pinned>{footer}</Pinned>
      </Stack>
    </BottomSheetFooter>
  );
}

const useStyles = themed((colors) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'rgba(15, 12, 8, 0.55)' },
  background: { borderTopLeftRadius: radius.l, borderTopRightRadius: radius.l, backgroundColor: colors.card },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.rule,
  },
  footer: { paddingHorizontal: space.l, paddingTop: space.s, backgroundColor: colors.card },
}));
