import type { DeviceControls } from '../../src/services/DeviceControls';

export interface FakeDeviceControls extends DeviceControls {
  isKeptAwake: boolean;
  hapticCueCount: number;
  isTimeZoneChanged: boolean;
  isTextFieldFocused: boolean;
  restartCount: number;
}

export function createFakeDeviceControls(): FakeDeviceControls {
  const controls: FakeDeviceControls = {
    isKeptAwake: false,
    hapticCueCount: 0,
    isTimeZoneChanged: false,
    isTextFieldFocused: false,
    restartCount: 0,
    setKeepAwake(isEnabled) {
      controls.isKeptAwake = isEnabled;
    },
    playHapticCue() {
      controls.hapticCueCount += 1;
    },
    hasTimeZoneChanged: () => controls.isTimeZoneChanged,
    isEditingText: () => controls.isTextFieldFocused,
    restartRuntime() {
      controls.restartCount += 1;
    },
  };
  return controls;
}
