import { Camera, CameraView } from 'expo-camera';
import { toPermissionStatus } from './permissionStatus';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

export const camera = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
};

/** Calls `onScan` with a QR code's text, many times a second while the code is in view. */
export function QrScanner({ onScan, style }) {
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
