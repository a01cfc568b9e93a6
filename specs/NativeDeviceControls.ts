import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setKeepAwake(isEnabled: boolean): void;
  playHapticCue(): void;
  /** Removes the cover that native code adds when the app leaves the foreground. Ignored unless the app is active. */
  hidePrivacyCover(): void;
  restartRuntime(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceControls');
