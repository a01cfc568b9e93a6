import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/device/createDeviceServices';
import { usePrivacyCover } from './src/device/usePrivacyCover';

const services = createDeviceServices();

/** A component of its own, so that a return to the foreground does not render App again. */
function PrivacyCoverController() {
  usePrivacyCover(services.lifecycle);
  return null;
}

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
      <PrivacyCoverController />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
