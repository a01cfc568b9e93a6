import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Quote from 'lucide-react-native/icons/quote';
import Shield from 'lucide-react-native/icons/shield';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Row, type RowProps } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import {
  HeaderTitle,
  IllustratedHeader,
} from '../../components/scene/IllustratedHeader';
import { PanelScreen } from '../../components/screen/PanelScreen';
import { SwitchRow } from '../../components/SwitchRow';
import { useDateFormatter } from '../../components/SystemSettings';
import { ThemedText } from '../../components/ThemedText';
import { getTimeOfDayDate } from '../../domain/time';
import { useCurrentRun, useProfile } from '../../hooks/useCount';
import { useIsPro } from '../../hooks/useIsPro';
import { useServices } from '../../services/Services';
import { useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/formatCount';
import { DeleteDataDialog } from '../common/DeleteDataDialog';
import { useReminderSwitch } from './useReminderSwitch';

export function SettingsMenuScreen(): ReactElement {
  const { navigate } = useNavigation();
  const { appVersion } = useServices();
  const { formatDateAs } = useDateFormatter();
  const theme = useTheme();
  const profile = useProfile();
  const { startAt } = useCurrentRun();
  const isPro = useIsPro();
  const appLockOn = useAppSelector(state => state.preferences.appLockOn);
  const switchMilestoneReminders = useReminderSwitch('milestoneRemindersOn');
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const goalText =
    profile.goalDays === null
      ? 'No end date'
      : formatCount(profile.goalDays, 'day');
  const reminderText = profile.nightlyReminderOn
    ? formatDateAs('time', getTimeOfDayDate(profile.reminderTime))
    : 'Off';

  return (
    <PanelScreen
      header={
        <IllustratedHeader>
          <HeaderTitle title="Settings" subtitle="Make it yours" />
        </IllustratedHeader>
      }
    >
      <RowGroup title="Your count">
        <MenuRow
          icon={Calendar}
          title="Count setup"
          value={`${formatDateAs('shortDate', startAt)} · ${profile.exLabel}`}
          onPress={() => navigate('EditCount')}
        />
        <MenuRow
          icon={Quote}
          title="Reason"
          onPress={() => navigate('EditReason')}
        />
        <MenuRow
          icon={ListChecks}
          title="Rules"
          value={String(profile.rules.length || 'None')}
          onPress={() => navigate('EditRules')}
        />
        <MenuRow
          icon={Target}
          title="Goal"
          value={goalText}
          onPress={() => navigate('EditGoal')}
        />
      </RowGroup>
      <RowGroup title="Reminders">
        <MenuRow
          icon={Moon}
          title="Nightly check"
          value={reminderText}
          onPress={() => navigate('ReminderSettings')}
        />
        <SwitchRow
          icon={Flag}
          iconSize="small"
          title="Milestones"
          isOn={profile.milestoneRemindersOn}
          onChange={switchMilestoneReminders}
        />
      </RowGroup>
      <RowGroup title="App">
        <MenuRow
          icon={Palette}
          title="Theme"
          value={theme.name}
          onPress={() => navigate('Themes')}
        />
        <MenuRow
          icon={Lock}
          title="App lock"
          value={appLockOn ? 'On' : 'Off'}
          onPress={() => navigate('AppLock')}
        />
        <MenuRow
          icon={Sparkles}
          title="Morrow Pro"
          value={isPro ? 'Active' : undefined}
          onPress={() => navigate('Subscription')}
        />
      </RowGroup>
      <RowGroup title="About">
        <MenuRow
          icon={Info}
          title="Disclaimer"
          onPress={() => navigate('Document', { documentId: 'disclaimer' })}
        />
        <MenuRow
          icon={Shield}
          title="Privacy"
          onPress={() => navigate('Document', { documentId: 'privacy' })}
        />
        <MenuRow
          icon={FileText}
          title="Terms"
          onPress={() => navigate('Document', { documentId: 'terms' })}
        />
      </RowGroup>
      <RowGroup>
        <MenuRow
          icon={Trash}
          tone="danger"
          title="Delete all data"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </RowGroup>
      <ThemedText variant="caption" color="secondaryText" align="center">
        Morrow {appVersion}
      </ThemedText>
      <DeleteDataDialog
        isOpen={isDeleteDialogOpen}
        onClose={() => setIsDeleteDialogOpen(false)}
      />
    </PanelScreen>
  );
}

function MenuRow(props: RowProps): ReactElement {
  return <Row iconSize="small" {...props} />;
}
