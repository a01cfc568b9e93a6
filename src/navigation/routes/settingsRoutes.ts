import { DocumentScreen } from '../../screens/settings/DocumentScreen';
import { EditCountScreen } from '../../screens/settings/EditCountScreen';
import { EditGoalScreen } from '../../screens/settings/EditGoalScreen';
import { EditReasonScreen } from '../../screens/settings/EditReasonScreen';
import { EditRulesScreen } from '../../screens/settings/EditRulesScreen';
import { ReminderSettingsScreen } from '../../screens/settings/ReminderSettingsScreen';
import { SettingsMenuScreen } from '../../screens/settings/SettingsMenuScreen';

export const settingsTabs = { Settings: SettingsMenuScreen };

export const settingsScreens = {
  EditCount: EditCountScreen,
  EditReason: EditReasonScreen,
  EditRules: EditRulesScreen,
  EditGoal: EditGoalScreen,
  ReminderSettings: ReminderSettingsScreen,
};

export const documentScreens = { Document: DocumentScreen };
