import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Modal, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/text/common';
import { Button, IconButton } from './Button';
import { Inline, Stack } from './Stack';
import { AlertText, Heading } from './Text';
import { Pinned, SCALE, TextScaleLimit } from './textScale';
import { FRAME_WIDTH, radius, space, themed } from './theme';
import { useRevealField } from './useRevealField';

const SLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };

export interface SheetHandle {
  /** Slides the sheet away, and then calls `onClose`. */
  close(): void;
}

interface Props {
  title: string;
  /** The parent draws the sheet while it is open, and stops when this is called. */
  onClose: () => void;
  /** Pinned under the content: the sheet's main action. */
  footer?: ReactNode;
  /** There is typed text, so closing asks first. */
  unsaved?: boolean;
  ref?: Ref<SheetHandle>;
  children: ReactNode;
}

// The library takes components, and would remount them if they were made anew for each draw.
const Parts = createContext<{ footer?: ReactNode; dismiss?: () => void; setFooterHeight?: (height: number) => void }>(
  {},
);

/** Makes a browser scroll a focused control out from under the footer. */
const clearOf = (footerHeight: number) =>
  process.env.EXPO_OS === 'web' ? ({ scrollPaddingBottom: footerHeight } as ViewStyle) : undefined;

export function Sheet({ title, onClose, footer, unsaved, ref, children }: Props) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + space.s;
  const sheet = useRef<BottomSheet>(null);
  const { scroll, content } = useRevealField<BottomSheetScrollViewMethods>();
  const [asking, setAsking] = useState(false);
  // The library's own allowance for the footer is lost in a browser.
  const [footerHeight, setFooterHeight] = useState(0);

  // A sheet that has gone must not close the one opened after it.
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  const closed = () => isMounted.current && onClose();

  const close = () => {
    sheet.current?.forceClose();
    // Not left to the animation's end, which never comes if the sheet was still opening.
    setTimeout(closed, SLIDE.duration);
  };
  const dismiss = () => (unsaved ? setAsking(true) : close());
  useImperativeHandle(ref, () => ({ close }));

  const question = (
    <>
      <AlertText center>{common.discard.question}</AlertText>
      <Inline>
        <Button kind="danger" label={common.discard.confirm} onPress={close} style={styles.fill} />
        <Button label={common.discard.keep} onPress={() => setAsking(false)} style={styles.fill} />
      </Inline>
    </>
  );

  // The modal holds the keyboard's focus, and turns Escape and Android's back button into `dismiss`.
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <GestureHandlerRootView onAccessibilityEscape={dismiss} style={styles.frame}>
        {/* Takes a browser's first focus: a control that is still sliding in would be scrolled to. */}
        {process.env.EXPO_OS === 'web' && <View tabIndex={-1} />}
        <Parts value={{ footer: asking ? question : footer, dismiss, setFooterHeight }}>
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={SLIDE}
            topInset={top}
            // A point short of the top, a position that the library will not move to after the window is resized.
            maxDynamicContentSize={useWindowDimensions().height - top - 1}
            enablePanDownToClose={!unsaved}
            // With a mouse, dragging inside a field selects text.
            enableContentPanningGesture={process.env.EXPO_OS !== 'web'}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            keyboardBlurBehavior="restore"
            onClose={closed}
            handleComponent={Handle}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            footerComponent={Footer}
          >
            <BottomSheetScrollView ref={scroll} keyboardShouldPersistTaps="handled" style={clearOf(footerHeight)}>
              <View ref={content} collapsable={false}>
                <Inline spread style={styles.header}>
                  <Heading maxFontSizeMultiplier={SCALE.pinned} style={styles.fill}>
                    {title}
                  </Heading>
                  <IconButton label={common.close} icon={X} color="muted" onPress={dismiss} />
                </Inline>
                <View style={styles.content}>
                  <TextScaleLimit value={SCALE.scrolling}>{children}</TextScaleLimit>
                </View>
              </View>
              <View style={{ height: footerHeight }} />
            </BottomSheetScrollView>
          </BottomSheet>
        </Parts>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Backdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.value + 1) }), [animatedIndex]);
  // Not a Pressable, which could take the focus though it is hidden.
  return (
    <Animated.View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={use(Parts).dismiss}
      style={[useStyles().backdrop, fade]}
    />
  );
}

function Footer(props: BottomSheetFooterProps) {
  const styles = useStyles();
  const { footer, setFooterHeight } = use(Parts);
  return (
    <BottomSheetFooter {...props}>
      <Stack
        gap="s"
        onLayout={({ nativeEvent }) => setFooterHeight?.(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: Math.max(space.m, useSafeAreaInsets().bottom) }]}
      >
        <Pinned>{footer}</Pinned>
      </Stack>
    </BottomSheetFooter>
  );
}

const useStyles = themed((colors) => ({
  frame: { flex: 1, width: '100%', maxWidth: FRAME_WIDTH, alignSelf: 'center' },
  fill: { flex: 1 },
  // Wider than the frame, to dim a wide window too.
  backdrop: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -2000,
    right: -2000,
    backgroundColor: 'rgba(15, 12, 8, 0.55)',
  },
  background: { borderTopLeftRadius: radius.l, borderTopRightRadius: radius.l, backgroundColor: colors.card },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.rule,
  },
  header: { paddingLeft: space.l, paddingRight: space.xs },
  content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.s },
  footer: { paddingHorizontal: space.l, paddingTop: space.s, backgroundColor: colors.card },
}));
