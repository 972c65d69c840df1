import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { AppProviders } from '../context/AppProviders';
import { OverlayProviders } from '../context/OverlayProviders';
import { createDevice } from '../dev/device';
import { createLocationStandIn } from '../dev/location';
import { saveSession } from '../services/sessionStore';
import { createTestServices } from './services';

export const TEST_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  username: 'alex',
  displayName: 'Alex',
  avatarColor: 0,
  email: 'alex@example.com',
  birthDate: '1995-04-12',
  country: 'FI',
  notificationsEnabled: true,
  shareLocation: false,
  pointsTotal: 0,
  createdAt: '2027-01-01T18:00:00Z',
};

const Stack = createNativeStackNavigator();
const SCREEN_UNDER_TEST = 'ScreenUnderTest';

/**
 * @typedef {object} RenderOptions
 * @property {object | null} [user] The signed-in user, or null for signed out.
 * @property {object} [device] The initial state of the simulated phone (dev/device.js).
 * @property {object} [location] The initial state of its GPS (dev/location.js).
 * @property {object} [services] Services that replace the stand-ins.
 * @property {object} [params] The route's params.
 */

/** A simulated phone and its services, with `user` signed in. */
export async function createTestEnvironment({ user = TEST_USER, ...options } = {}) {
  const device = createDevice(options.device);
  const services = createTestServices(device, {
    location: createLocationStandIn(options.location),
    ...options.services,
  });
  if (user) {
    await saveSession(services, { token: 'test-token', user });
  }
  return { device, services };
}

/** Lets the providers finish reading the session, the cache and the queue from storage. */
export function flushPromises() {
  return act(async () => {});
}

function EmptyScreen() {
  return null;
}

/** A stack whose top screen is `renderContent`. Any route that it navigates to is an empty screen. */
function TestNavigator({ navigationRef, params, renderContent }) {
  const [routeNames, setRouteNames] = useState(['Home']);
  const [unhandledAction, setUnhandledAction] = useState(null);

  function addRoute(action) {
    const names = action.payload?.routes?.map((route) => route.name) ?? [action.payload?.name];
    const newNames = names.filter((name) => name && !routeNames.includes(name));
    if (newNames.length > 0) {
      setRouteNames([...routeNames, ...newNames]);
      setUnhandledAction(action);
    }
  }

  function replayAction() {
    if (unhandledAction) {
      setUnhandledAction(null);
      navigationRef.dispatch(unhandledAction);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'Home' }, { name: SCREEN_UNDER_TEST, params }] }}
      onUnhandledAction={addRoute}
      onStateChange={replayAction}
    >
      <OverlayProviders>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {routeNames.map((name) => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
          <Stack.Screen name={SCREEN_UNDER_TEST}>{renderContent}</Stack.Screen>
        </Stack.Navigator>
      </OverlayProviders>
    </NavigationContainer>
  );
}

async function renderInApp(renderWithWrapper, options = {}, ScreenComponent = null) {
  const environment = await createTestEnvironment(options);
  const navigationRef = createNavigationContainerRef();

  function Wrapper({ children }) {
    return (
      <AppProviders services={environment.services}>
        <TestNavigator
          navigationRef={navigationRef}
          params={options.params}
          renderContent={(props) => (ScreenComponent ? <ScreenComponent {...props} /> : children)}
        />
      </AppProviders>
    );
  }

  const rendered = renderWithWrapper(Wrapper);
  await flushPromises();

  function getRoute() {
    const { name, params } = navigationRef.getCurrentRoute();
    return { name, params };
  }
  return { ...rendered, ...environment, navigationRef, getRoute };
}

/** Renders `ScreenComponent` on top of Home. @param {RenderOptions} [options] */
export function renderScreen(ScreenComponent, options) {
  return renderInApp((wrapper) => render(<EmptyScreen />, { wrapper }), options, ScreenComponent);
}

/** @param {RenderOptions} [options] */
export function renderWithProviders(element, options) {
  return renderInApp((wrapper) => render(element, { wrapper }), options);
}

/** @param {RenderOptions} [options] */
export function renderHookWithProviders(useHook, options) {
  return renderInApp((wrapper) => renderHook(useHook, { wrapper }), options);
}
