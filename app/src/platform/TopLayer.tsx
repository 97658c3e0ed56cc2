import type { ReactNode } from 'react';
import { BackHandler, Modal } from 'react-native';

/** Lies over everything, open sheets too: on Android the latest modal is on top. Back leaves the app. */
export function TopLayer({ children }: { children: ReactNode }) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );
}
