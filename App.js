import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import ErrorBoundary from './components/ErrorBoundary';
import { AppProviders } from './context/AppProviders';
import RootNavigator from './navigation/RootNavigator';
import { useJoinLink } from './navigation/useJoinLink';
import { fontAssets } from './styles';

/** The entry point provides the device's `services` and, above this component, its safe area. */
export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const joinLink = useJoinLink(services);

  if (!areFontsLoaded && !fontError) return null;

  return (
    <ErrorBoundary onError={services.crashReporter.recordError}>
      <StatusBar style="light" />
      <AppProviders services={services}>
        <RootNavigator joinLink={joinLink} />
      </AppProviders>
    </ErrorBoundary>
  );
}
