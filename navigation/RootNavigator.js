import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAuth } from '../context/AuthContext';
import { useIsSheetOpen } from '../context/OpenSheetsContext';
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

// iOS 26 goes back on a swipe from anywhere, which competes with maps, photos and swipeable rows.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** @param {{ joinLink: ReturnType<typeof import('./useJoinLink').useJoinLink> }} props */
export default function RootNavigator({ joinLink }) {
  const [isReady, setIsReady] = useState(false);

  function handleReady() {
    setIsReady(true);
    hideSplashScreen();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={handleReady}>
      <OverlayProviders>
        <RootStack isReady={isReady} {...joinLink} />
      </OverlayProviders>
    </NavigationContainer>
  );
}

function RootStack({ isReady, joinCode, clearJoinCode }) {
  const isSignedIn = useAuth().user !== null;
  const isMotionReduced = useReducedMotion();
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useOpenLiveCrawl({ isEnabled: isReady && isSignedIn && !joinCode });

  useEffect(() => {
    if (isReady && isSignedIn && joinCode) {
      dismissSheets();
      navigationRef.navigate('JoinCrawl', { joinCode });
      clearJoinCode();
    }
  }, [isReady, isSignedIn, joinCode, clearJoinCode, dismissSheets]);

  return (
    <SheetBackground>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(isSignedIn ? signedInRoutes : signInRoutes).map(([name, route]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={route.component}
            options={{ ...route.options, ...(isMotionReduced && { animation: 'none' }) }}
          />
        ))}
      </Stack.Navigator>
    </SheetBackground>
  );
}

/** TalkBack has no modal views, so it would read the screen under an open sheet. */
function SheetBackground({ children }) {
  return (
    <View
      collapsable={false}
      importantForAccessibility={useIsSheetOpen() ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
