import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ConfirmationProvider } from './src/components/overlay/Confirmation';
import { OverlayHost } from './src/components/overlay/OverlayHost';
import { SystemSettingsProvider } from './src/components/SystemSettings';
import { showToast, ToastHost } from './src/components/Toast';
import { useActiveTheme } from './src/hooks/useActiveTheme';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppLockGate } from './src/screens/lock/AppLockGate';
import { ServicesContext, type Services } from './src/services/Services';
import { createAppStore } from './src/store/createAppStore';
import { useAppSelector } from './src/store/hooks';
import { loadSavedData } from './src/store/thunks/storage';

function showWriteError(): void {
  showToast(
    "We couldn't save that. Check your phone's free space and try again.",
    'error',
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services, showWriteError));

  useEffect(() => {
    store.dispatch(loadSavedData());
    return store.stopListeners;
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SystemSettingsProvider>
          <AppLayers />
        </SystemSettingsProvider>
      </Provider>
    </ServicesContext>
  );
}

/** From back to front: navigator, overlay host, lock, toast. */
function AppLayers(): ReactElement | null {
  const theme = useActiveTheme();
  const isLoading = useAppSelector(
    state => state.startup.loadStatus === 'loading',
  );
  // The native launch background shows until the saved theme is known.
  if (isLoading) {
    return null;
  }
  return (
    <ThemeProvider theme={theme}>
      <GestureHandlerRootView>
        <AppLockGate>
          <ErrorBoundary>
            <OverlayHost>
              <ConfirmationProvider>
                <RootNavigator />
              </ConfirmationProvider>
            </OverlayHost>
          </ErrorBoundary>
        </AppLockGate>
        <ToastHost />
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
