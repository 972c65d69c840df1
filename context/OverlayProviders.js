import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import ToastProvider from '../components/ToastProvider';

/** Sits inside the navigation container, so that sheets can navigate. Toasts cover sheets. */
export function OverlayProviders({ children }) {
  return (
    <ToastProvider>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </ToastProvider>
  );
}
