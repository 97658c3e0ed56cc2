import { Toaster } from 'burnt/web';
import { createPortal } from 'react-dom';

// Outside the app's root, which lies under any sheet. Not the body itself, where React would hear every event twice.
const host = document.body.appendChild(document.createElement('div'));

const BELOW_STATUS_BAR = { top: 'calc(env(safe-area-inset-top) + 16px)' };

// Taps pass through, as they do on a phone.
export const ToastHost = () =>
  createPortal(
    <Toaster
      dir="ltr"
      position="top-center"
      theme="system"
      offset={BELOW_STATUS_BAR}
      mobileOffset={BELOW_STATUS_BAR}
      toastOptions={{
        style: { pointerEvents: 'none', fontFamily: '-apple-system, Segoe UI, Roboto, sans-serif', fontSize: 15 },
      }}
    />,
    host,
  );
