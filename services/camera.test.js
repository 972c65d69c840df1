import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { camera, QrScanner } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the response %p is %p', async (response, expectedStatus) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);
  expect(await camera.requestPermission()).toBe(expectedStatus);
});

test("the scanner reports a code's text", () => {
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} />);
  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'hopline://join/ABC' });
  expect(onScan).toHaveBeenCalledWith('hopline://join/ABC');
});
