/** Phones draw toasts natively. */
export const ToastHost = () => null;
