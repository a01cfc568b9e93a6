import { TextInput } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import NativeDeviceControls from '../../specs/NativeDeviceControls';
import type { DeviceControls } from '../services/DeviceControls';

// getTimeZone asks the operating system on each call, whereas Hermes keeps the zone that it started in.
const launchTimeZone = getTimeZone();

export const deviceControls: DeviceControls = {
  setKeepAwake: isEnabled => NativeDeviceControls.setKeepAwake(isEnabled),
  playHapticCue: () => NativeDeviceControls.playHapticCue(),
  hasTimeZoneChanged: () => getTimeZone() !== launchTimeZone,
  isEditingText: () => TextInput.State.currentlyFocusedInput() !== null,
  restartRuntime: () => NativeDeviceControls.restartRuntime(),
};
