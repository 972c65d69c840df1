import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAuth } from '../context/AuthContext';
import { OverlayProviders } from '../context/OverlayProviders';
import { navigationTheme } from '../styles';
import HomeTabs from './HomeTabs';
import { navigationRef } from './navigationRef';
import { accountRoutes } from './routes/accountRoutes';
import { albumRoutes } from './routes/albumRoutes';
import { discoverRoutes } from './routes/discoverRoutes';
import { planningRoutes } from './routes/planningRoutes';
import { playRoutes } from './routes/playRoutes';
import { signInRoutes } from './routes/signInRoutes';
import { useOpenLiveCrawl } from './useOpenLiveCrawl';

const Stack = createNativeStackNavigator();

const signedInRoutes = {
  Home: { component: HomeTabs },
  ...discoverRoutes,
  ...planningRoutes,
  ...playRoutes,
  ...albumRoutes,
  ...accountRoutes,
};

/** @param {{ joinLink: ReturnType<typeof import('./useJoinLink').useJoinLink> }} props */
export default function RootNavigator({ joinLink: { joinCode, clearJoinCode } }) {
  const isSignedIn = useAuth().user !== null;
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  useOpenLiveCrawl({ isEnabled: isReady && isSignedIn && !joinCode });

  useEffect(() => {
    if (isReady && isSignedIn && joinCode) {
      navigationRef.navigate('JoinCrawl', { joinCode });
      clearJoinCode();
    }
  }, [isReady, isSignedIn, joinCode, clearJoinCode]);

  function handleReady() {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={handleReady}>
      <OverlayProviders>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(isSignedIn ? signedInRoutes : signInRoutes).map(([name, route]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={route.component}
              options={{ ...route.options, ...(isMotionReduced && { animation: 'none' }) }}
            />
          ))}
        </Stack.Navigator>
      </OverlayProviders>
    </NavigationContainer>
  );
}
