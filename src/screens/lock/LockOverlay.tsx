import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { Button } from '../../components/Button';
import { useBackButton } from '../../components/hooks/useBackButton';
import { OverlayHost } from '../../components/overlay/OverlayHost';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { Inline } from '../../components/Stack';
import { HelplineList } from '../common/helplines/HelplineList';
import { ForgotPasscodeButton } from './ForgotPasscodeButton';
import { PasscodeVerification } from './PasscodeVerification';

interface LockOverlayProps {
  onUnlock(): void;
  onPasscodeMissing(): void;
}

/** All that shows while the app is locked. Its wording must not tell what the app is for. */
export function LockOverlay({
  onUnlock,
  onPasscodeMissing,
}: LockOverlayProps): ReactElement {
  const [isShowingHelplines, setIsShowingHelplines] = useState(false);
  const closeHelplines = (): void => setIsShowingHelplines(false);
  useBackButton(() =>
    isShowingHelplines ? closeHelplines() : BackHandler.exitApp(),
  );

  // The keyboard and toasts are drawn above the lock.
  useEffect(() => {
    Keyboard.dismiss();
    Toast.hide();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <OverlayHost>
        {isShowingHelplines ? (
          <Screen header={<TopBar title="Helplines" onExit={closeHelplines} />}>
            <HelplineList />
          </Screen>
        ) : (
          <PasscodeVerification
            title="Enter your passcode"
            onVerified={onUnlock}
            onPasscodeMissing={onPasscodeMissing}
            footer={
              <Inline wraps justify="space-between">
                <Button
                  variant="sceneText"
                  size="small"
                  label="Emergency"
                  onPress={() => setIsShowingHelplines(true)}
                />
                <ForgotPasscodeButton />
              </Inline>
            }
          />
        )}
      </OverlayHost>
    </View>
  );
}
