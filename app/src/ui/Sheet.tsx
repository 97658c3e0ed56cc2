import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View, type Text, type ViewStyle } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/text/common';
import { Button, IconButton } from './Button';
import { SheetLayer, SLIDE_MS, useIsSheetOpen } from './SheetLayers';
import { Backdrop, Background, Footer, Handle, Parts } from './SheetParts';
import { Inline } from './Stack';
import { AlertText, Heading } from './Text';
import { SCALE, TextScaleLimit } from './textScale';
import { space } from './theme';
import { useRevealField } from './useRevealField';

const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };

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

const FOCUSABLE_BY_CODE = process.env.EXPO_OS === 'web' && { tabIndex: -1 };

/** Makes a browser scroll a focused control out from under the footer. */
const clearOf = (footerHeight: number) =>
  process.env.EXPO_OS === 'web' ? ({ scrollPaddingBottom: footerHeight } as ViewStyle) : undefined;

/** Drawn in slices, after the tap that asks for it. */
export function Sheet(props: Props) {
  return useDeferredValue(true, false) && <Panel {...props} />;
}

function Panel({ title, onClose, footer, unsaved, ref, children }: Props) {
  const [opensAtOnce] = useState(useIsSheetOpen());
  const top = useSafeAreaInsets().top + space.s;
  const sheet = useRef<BottomSheet>(null);
  const { scroll, content } = useRevealField<BottomSheetScrollViewMethods>();
  const slideOut = useRef<() => void>(null);
  const heading = useRef<Text>(null);
  const index = useSharedValue(-1);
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
    Keyboard.dismiss();
    (slideOut.current ?? sheet.current?.forceClose)?.();
    // Not left to the animation's end, which never comes if the sheet was still opening.
    setTimeout(closed, SLIDE_MS);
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

  return (
    <SheetLayer
      title={title}
      heading={heading}
      slideOut={slideOut}
      backdrop={<Backdrop index={index} onPress={dismiss} />}
      onDismiss={dismiss}
    >
      <Parts value={{ footer: asking ? question : footer, setFooterHeight }}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          animateOnMount={opensAtOnce}
          animatedIndex={index}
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
          backgroundComponent={Background}
          footerComponent={Footer}
        >
          <BottomSheetScrollView ref={scroll} keyboardShouldPersistTaps="handled" style={clearOf(footerHeight)}>
            <View ref={content} collapsable={false}>
              <Inline spread style={styles.header}>
                <Heading ref={heading} {...FOCUSABLE_BY_CODE} maxFontSizeMultiplier={SCALE.pinned} style={styles.fill}>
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
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingLeft: space.l, paddingRight: space.xs },
  content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.s },
});
