import BottomSheet from '@gorhom/bottom-sheet';
import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Notice } from './Notice';
import { Revealer, useRevealer } from './reveal';
import { LIST_SHEET_HEIGHT, SheetBody, type SheetList } from './SheetBody';
import { Backdrop, Background, Footer, FooterContent, Handle } from './SheetParts';
import { Inline } from './Stack';
import { TapShield } from './TapShield';
import { AlertText } from './Text';
import { FRAME_WIDTH, space } from './theme';

const SLIDE = { duration: 200, easing: Easing.out(Easing.cubic) };

export interface SheetHandle {
  /** Slides the sheet away, and then calls `onClose`. */
  close(): void;
}

interface Props<Item> {
  title: string;
  /** The parent draws the sheet while it is open, and stops when this is called. */
  onClose: () => void;
  /** Pinned under the content: the sheet's main action. */
  footer?: ReactNode;
  /** There is something to lose, so closing asks first. */
  unsaved?: boolean;
  /** The user has chosen to lose it. */
  onDiscard?: () => void;
  /** It has opened by itself, with what was left unsaved. */
  reopened?: boolean;
  list?: SheetList<Item>;
  ref?: Ref<SheetHandle>;
  children: ReactNode;
}

export function Sheet<Item>({
  title,
  onClose,
  footer,
  unsaved,
  onDiscard,
  reopened,
  list,
  ref,
  children,
}: Props<Item>) {
  const top = useSafeAreaInsets().top + space.s;
  // A point short of the top, a position that the library will not move to after the window is resized.
  const room = useWindowDimensions().height - top - 1;
  const sheet = useRef<BottomSheet>(null);
  const index = useSharedValue(-1);
  const revealer = useRevealer();
  const [asking, setAsking] = useState(false);
  // The library's own allowance for the footer is lost in a browser.
  const [footerHeight, setFooterHeight] = useState(0);
  useEffect(() => revealer.setCovered(footerHeight), [revealer, footerHeight]);

  // Not left to the library alone, which reports no end to a closing that began while the sheet was opening.
  const [goneInMs, setGoneInMs] = useState<number | null>(null);
  const gone = useEffectEvent(onClose);
  useEffect(() => {
    if (goneInMs === null) return;
    const timer = setTimeout(() => gone(), goneInMs);
    return () => clearTimeout(timer);
  }, [goneInMs]);

  function close() {
    Keyboard.dismiss();
    sheet.current?.forceClose();
    setGoneInMs((sooner) => sooner ?? SLIDE.duration);
  }
  const dismiss = () => (unsaved ? setAsking(true) : close());
  useImperativeHandle(ref, () => ({ close }));

  function discard() {
    onDiscard?.();
    close();
  }

  // No error in the form stands in the way of these.
  const question = (
    <Revealer value={null}>
      <AlertText center>{t`Close without saving?`}</AlertText>
      <Inline>
        <Button kind="danger" label={t`Discard`} onPress={discard} style={styles.fill} />
        <Button label={t`Keep editing`} onPress={() => setAsking(false)} style={styles.fill} />
      </Inline>
    </Revealer>
  );

  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={dismiss} style={styles.fill}>
        {/* Takes a browser's first focus: a control that is still sliding in would be scrolled to. */}
        {process.env.EXPO_OS === 'web' && <View tabIndex={-1} />}
        <Backdrop index={index} onPress={dismiss} />
        <View pointerEvents="box-none" style={styles.frame}>
          <Revealer value={revealer}>
            <FooterContent value={{ footer: asking ? question : footer, onHeight: setFooterHeight }}>
              <BottomSheet
                ref={sheet}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animationConfigs={SLIDE}
                animatedIndex={index}
                topInset={top}
                enableDynamicSizing={!list}
                maxDynamicContentSize={room}
                snapPoints={list && [Math.min(room, LIST_SHEET_HEIGHT)]}
                enablePanDownToClose={!unsaved}
                // With a mouse, dragging inside a field selects text.
                enableContentPanningGesture={process.env.EXPO_OS !== 'web'}
                enableOverDrag={false}
                overDragResistanceFactor={0}
                keyboardBlurBehavior="restore"
                onClose={() => setGoneInMs(0)}
                handleComponent={Handle}
                backgroundComponent={Background}
                footerComponent={Footer}
              >
                <SheetBody title={title} list={list} footerHeight={footerHeight} onDismiss={dismiss}>
                  {reopened && <Notice text={t`This was not saved before the app closed.`} />}
                  {children}
                </SheetBody>
              </BottomSheet>
            </FooterContent>
          </Revealer>
        </View>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, width: '100%', maxWidth: FRAME_WIDTH, alignSelf: 'center' },
});
