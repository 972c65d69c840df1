import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '../styles';
import { AuthProvider } from './AuthContext';
import { OfflineQueueProvider } from './OfflineQueueContext';
import { QueryProvider } from './QueryProvider';
import { ServicesContext } from './ServicesContext';

/** Everything that sits above navigation. Whatever is inside remounts when the user changes. */
export function AppProviders({ services, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <PaperProvider theme={paperTheme}>
          <AuthProvider>
            <QueryProvider>
              <OfflineQueueProvider>{children}</OfflineQueueProvider>
            </QueryProvider>
          </AuthProvider>
        </PaperProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: paperTheme.colors.background },
});
