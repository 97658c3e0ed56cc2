import BottomSheet from '@gorhom/bottom-sheet';
import {
  startTransition,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, useWindowDimensions, type Text } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/text/common';
import { Button } from './Button';
import { SheetBody } from './SheetBody';
import { SheetLayer, SLIDE_MS, useIsSheetOpen } from './SheetLayers';
import { Backdrop, Background, Footer, Handle, Parts } from './SheetParts';
import { Inline } from './Stack';
import { AlertText } from './Text';
import { space } from './theme';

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
  /** False while what decides its height is still being read. */
  isRead?: boolean;
  ref?: Ref<SheetHandle>;
  children: ReactNode;
}

/** Drawn in slices, after the tap that asks for it. */
export function Sheet(props: Props) {
  const isSeen = useDeferredValue(useIsSheetOpen());
  return useDeferredValue(true, false) && <Panel {...props} isSeen={isSeen} />;
}

function Panel({ title, onClose, footer, unsaved, isRead = true, isSeen, ref, children }: Props & { isSeen: boolean }) {
  const [opensAtOnce] = useState(isSeen);
  const top = useSafeAreaInsets().top + space.s;
  const sheet = useRef<BottomSheet>(null);
  const slideOut = useRef<() => void>(null);
  const heading = useRef<Text>(null);
  const index = useSharedValue(-1);
  const [asking, setAsking] = useState(false);
  // The library's own allowance for the footer is lost in a browser.
  const [footerHeight, setFooterHeight] = useState(0);
  const onFooterHeight = (height: number) => startTransition(() => setFooterHeight(height));
  // The library takes most of a second over a change of height, even out of sight, so a waiting sheet is measured once.
  const hasContent = isSeen || (isRead && footerHeight > 0);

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
        <Button kind="danger" label={common.discard.confirm} onPress={close} style={{ flex: 1 }} />
        <Button label={common.discard.keep} onPress={() => setAsking(false)} style={{ flex: 1 }} />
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
      <Parts value={{ title, content: children, footer: asking ? question : footer, onFooterHeight }}>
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
          {hasContent && <SheetBody heading={heading} footerHeight={footerHeight} onDismiss={dismiss} />}
        </BottomSheet>
      </Parts>
    </SheetLayer>
  );
}
