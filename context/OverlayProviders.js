import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import ToastProvider from '../components/ToastProvider';
import { OpenSheetsProvider } from './OpenSheetsContext';

/** Sits inside the navigation container, so that sheets can navigate. Toasts cover sheets. */
export function OverlayProviders({ children }) {
  return (
    <OpenSheetsProvider>
      <ToastProvider>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </ToastProvider>
    </OpenSheetsProvider>
  );
}
