import { Toaster } from 'burnt/web';

// Taps pass through, as they do on a phone: a toast must not block the header under it.
export const ToastHost = () => (
  <Toaster
    position="top-center"
    theme="system"
    toastOptions={{
      style: { pointerEvents: 'none', fontFamily: '-apple-system, Segoe UI, Roboto, sans-serif', fontSize: 15 },
    }}
  />
);
