import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { ConfirmationProvider } from '../src/components/overlay/Confirmation';
import { OverlayHost } from '../src/components/overlay/OverlayHost';
import { SystemSettingsProvider } from '../src/components/SystemSettings';
import { ServicesContext } from '../src/services/Services';
import { DEFAULT_THEMES } from '../src/theme/themes';
import { createTestServices, type TestServices } from './createTestServices';
import { advanceTime, PHONE_METRICS } from './renderApp';

/** Renders `element` inside the providers that src/components needs, without a store or a navigator. */
export async function renderComponent(
  element: ReactElement,
): Promise<TestServices> {
  const services = createTestServices();

  function Providers({ children }: PropsWithChildren): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <ServicesContext value={services}>
          <SystemSettingsProvider>
            <ThemeProvider theme={DEFAULT_THEMES.light}>
              <GestureHandlerRootView>
                <OverlayHost>
                  <ConfirmationProvider>{children}</ConfirmationProvider>
                </OverlayHost>
              </GestureHandlerRootView>
            </ThemeProvider>
          </SystemSettingsProvider>
        </ServicesContext>
      </SafeAreaProvider>
    );
  }

  render(element, { wrapper: Providers });
  await advanceTime(0);
  return services;
}
