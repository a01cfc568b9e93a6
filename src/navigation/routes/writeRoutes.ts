import { PretendChatScreen } from '../../screens/write/chat/PretendChatScreen';
import { IncidentEditorScreen } from '../../screens/write/IncidentEditorScreen';
import { IncidentsScreen } from '../../screens/write/IncidentsScreen';
import { JournalEditorScreen } from '../../screens/write/JournalEditorScreen';
import { JournalScreen } from '../../screens/write/JournalScreen';
import { TriggerEditorScreen } from '../../screens/write/TriggerEditorScreen';
import { TriggersScreen } from '../../screens/write/TriggersScreen';
import { UrgeEditorScreen } from '../../screens/write/UrgeEditorScreen';
import { UrgeHistoryScreen } from '../../screens/write/UrgeHistoryScreen';
import { WriteHubScreen } from '../../screens/write/WriteHubScreen';

export const writeTabs = { Write: WriteHubScreen };

export const writeScreens = {
  Journal: JournalScreen,
  JournalEditor: JournalEditorScreen,
  Incidents: IncidentsScreen,
  IncidentEditor: IncidentEditorScreen,
  Triggers: TriggersScreen,
  TriggerEditor: TriggerEditorScreen,
  UrgeHistory: UrgeHistoryScreen,
  UrgeEditor: UrgeEditorScreen,
  PretendChat: PretendChatScreen,
};
