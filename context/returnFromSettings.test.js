import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { useNotificationPermission } from '../hooks/useNotifications';
import { renderHookWithProviders } from '../test/render';

function emitAppState(appState) {
  AppState.addEventListener.mock.calls
    .filter(([eventName]) => eventName === 'change')
    .forEach(([, listener]) => listener(appState));
}

test.each([
  ['cameraPermission', useCameraPermission],
  ['notificationPermission', useNotificationPermission],
])('%s is read again on a return from Settings', async (permissionName, usePermission) => {
  const { result, device } = await renderHookWithProviders(usePermission, {
    device: { [permissionName]: 'denied' },
  });
  await waitFor(() => expect(result.current.permission).toBe('denied'));

  act(() => emitAppState('background'));
  device.setState({ [permissionName]: 'granted' });
  act(() => emitAppState('active'));

  await waitFor(() => expect(result.current.permission).toBe('granted'));
});
