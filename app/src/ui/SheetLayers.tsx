import {
  createContext,
  use,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { Modal, StyleSheet, useWindowDimensions, View, type Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';
import { create } from 'zustand';
import { Inert } from './Inert';
import { FRAME_WIDTH, PAINTED } from './theme';
import { useDialog } from './useDialog';

export const SLIDE_MS = 200;

/** The second tap of a pair comes within this, where Save now is. */
const SHIELD_MS = 300;

/** Less than a phone's height, or the first frames would pass with nothing yet in view. */
const TRAVEL = 480;

const EASE_OUT = cubicBezier(0.33, 1, 0.68, 1);

/** Given around a sheet that is drawn before it opens. Any other opens by being drawn. */
export const Standby = createContext<{ isOpen: boolean } | null>(null);

/** A sheet that is not a modal is open, so whoever holds the screens must take them out of reach. */
export const useIsCovered = create(() => false);

/** A sheet that opens from within a waiting one is a modal like any other. */
const IsNested = createContext(false);

export const useIsSheetOpen = (): boolean => use(Standby)?.isOpen !== false;

/** What holds a sheet above the screen, keeps the focus in it, and turns Escape and Back into `onDismiss`. */
interface LayerProps {
  title: string;
  heading: RefObject<Text | null>;
  backdrop: ReactNode;
  /** Set by a layer that slides the sheet away itself. */
  slideOut: Ref<() => void>;
  onDismiss: () => void;
  children: ReactNode;
}

export function SheetLayer(props: LayerProps) {
  const standby = use(Standby);
  return standby && !use(IsNested) ? <StandbyLayer {...props} {...standby} /> : <ModalLayer {...props} />;
}

function ModalLayer({ title, backdrop, onDismiss, children }: LayerProps) {
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onDismiss} style={styles.fill}>
        {/* Takes a browser's first focus: a control that is still sliding in would be scrolled to. */}
        {process.env.EXPO_OS === 'web' && <View tabIndex={-1} />}
        {backdrop}
        <View pointerEvents="box-none" style={styles.frame}>
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** For a sheet that is laid out before it opens, which a modal's content cannot be. It belongs at the window's root. */
function StandbyLayer({
  isOpen,
  slideOut,
  heading,
  title,
  backdrop,
  onDismiss,
  children,
}: LayerProps & { isOpen: boolean }) {
  // This touches every control, so it comes after the frame that starts the slide.
  const isReachable = useDeferredValue(isOpen);
  useDialog(isReachable, heading, onDismiss);
  useEffect(() => {
    if (!isReachable) return;
    useIsCovered.setState(true, true);
    return () => useIsCovered.setState(false, true);
  }, [isReachable]);
  const [isLeaving, setIsLeaving] = useState(false);
  useImperativeHandle(slideOut, () => () => setIsLeaving(true), []);
  const { height } = useWindowDimensions();
  const translateY = isLeaving ? height : isOpen ? 0 : TRAVEL;
  const motion = { transitionDuration: useReducedMotion() ? 0 : SLIDE_MS, transitionTimingFunction: EASE_OUT };
  return (
    <>
      <Inert when={!isReachable} aria-hidden={!isOpen} style={[styles.window, PAINTED, !isOpen && styles.away]}>
        <View
          collapsable={false}
          role="dialog"
          aria-modal={isOpen || undefined}
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={styles.fill}
        >
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              PAINTED,
              { ...motion, transitionProperty: 'opacity', opacity: translateY ? 0 : 1 },
            ]}
          >
            {backdrop}
          </Animated.View>
          <Animated.View
            pointerEvents="box-none"
            style={[styles.frame, PAINTED, { ...motion, transitionProperty: 'transform', transform: [{ translateY }] }]}
          >
            <IsNested value>{children}</IsNested>
          </Animated.View>
        </View>
      </Inert>
      {isOpen && <Shield stays={!isReachable} />}
    </>
  );
}

function Shield({ stays }: { stays: boolean }) {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return (isUp || stays) && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  window: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // Off the screen too, where a browser does not search it at each tap.
  away: { opacity: 0, transform: [{ translateX: '-100%' }] },
  frame: { flex: 1, width: '100%', maxWidth: FRAME_WIDTH, alignSelf: 'center' },
});
