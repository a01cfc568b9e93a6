import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { SwitchRow } from '../../components/SwitchRow';
import { ThemedText } from '../../components/ThemedText';
import { useProfile } from '../../hooks/useCount';
import { useServices } from '../../services/Services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { editProfile } from '../../store/thunks/profile';
import { ReminderFields } from '../common/setup/ReminderFields';
import { ReminderBanner } from '../home/ReminderBanner';
import { useReminderSwitch } from './useReminderSwitch';

export function ReminderSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const { nightlyReminderOn, reminderTime } = useProfile();
  const exactTimingStatus = useAppSelector(
    state => state.notifications.exactTimingStatus,
  );
  const switchNightlyReminder = useReminderSwitch('nightlyReminderOn');
  const isExact = exactTimingStatus === 'enabled';

  return (
    <Screen
      gap="xl"
      header={<TopBar title="Nightly reminder" onExit={navigation.goBack} />}
    >
      <ReminderBanner />
      <RowGroup>
        <SwitchRow
          icon={Moon}
          title="Remind me each night"
          subtitle="Skipped once you have checked in"
          isOn={nightlyReminderOn}
          onChange={switchNightlyReminder}
        />
      </RowGroup>
      {nightlyReminderOn && (
        <ReminderFields
          values={{ reminderTime }}
          onChange={changes => dispatch(editProfile(changes))}
        />
      )}
      {exactTimingStatus !== 'unsupported' && (
        <RowGroup>
          <Row
            icon={AlarmClock}
            title="Exact timing"
            subtitle={
              isExact
                ? 'Reminders arrive on time'
                : 'Without it, reminders can be up to an hour late'
            }
            value={isExact ? 'On' : 'Off'}
            accessibilityHint="Opens your phone's settings"
            onPress={() => notifier.openExactTimingSettings()}
          />
        </RowGroup>
      )}
      <ThemedText variant="caption" color="secondaryText">
        The reminder says “Tonight's check”. It never shows a name, a number or
        anything you wrote.
      </ThemedText>
    </Screen>
  );
}
