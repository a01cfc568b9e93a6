import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { PASSCODE_LENGTH } from '../../domain/passcode';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/spacing';

interface AppLockOverviewProps {
  onSetUp(): void;
  onChange(): void;
  onTurnOff(): void;
}

export function AppLockOverview({
  onSetUp,
  onChange,
  onTurnOff,
}: AppLockOverviewProps): ReactElement {
  const navigation = useNavigation();
  const isLockOn = useAppSelector(state => state.preferences.appLockOn);
  return (
    <Screen
      header={<TopBar title="App lock" onExit={navigation.goBack} />}
      gap="lg"
      footer={!isLockOn && <Button label="Set a passcode" onPress={onSetUp} />}
    >
      <Summary gap="sm" align="center">
        <IconCircle
          icon={Lock}
          size="large"
          tone={isLockOn ? 'success' : 'primary'}
        />
        <ThemedText role="heading" variant="subtitle" align="center">
          {isLockOn ? 'Morrow has a passcode' : 'Keep Morrow private'}
        </ThemedText>
        <ThemedText color="secondaryText" align="center">
          {isLockOn
            ? 'It locks each time you leave the app.'
            : 'Lock it each time you leave the app.'}
        </ThemedText>
      </Summary>
      <Banner
        icon={CircleAlert}
        tone="warning"
        message="If you forget your passcode, the only way back in is to delete all data."
      />
      {isLockOn ? (
        <RowGroup>
          <Row icon={KeyRound} title="Change passcode" onPress={onChange} />
          <Row icon={LockOpen} title="Turn off app lock" onPress={onTurnOff} />
        </RowGroup>
      ) : (
        <RowGroup>
          <Row
            icon={KeyRound}
            title={`Its own ${PASSCODE_LENGTH}-digit passcode`}
            subtitle="Not your phone's passcode, a birthday or an anniversary."
          />
          <Row
            icon={LifeBuoy}
            title="Helplines stay in reach"
            subtitle="Anyone can open them from Emergency on the lock screen."
          />
        </RowGroup>
      )}
      <ThemedText variant="caption" color="secondaryText" align="center">
        The lock keeps out someone who picks up your phone. It doesn't encrypt
        what you write or stop monitoring software.
      </ThemedText>
    </Screen>
  );
}

const Summary = styled(Stack)`
  padding: ${spacing.sm}px 0;
`;
