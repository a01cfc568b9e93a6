import { HelplinesScreen } from '../screens/common/helplines/HelplinesScreen';
import { CourseScreen } from '../screens/learn/CourseScreen';
import { PatternScreen } from '../screens/learn/PatternScreen';
import { PatternsScreen } from '../screens/learn/PatternsScreen';
import { SafetyPlanEditorScreen } from '../screens/learn/SafetyPlanEditorScreen';
import { SafetyPlanScreen } from '../screens/learn/SafetyPlanScreen';
import { SelfCheckReviewScreen } from '../screens/learn/SelfCheckReviewScreen';
import { SelfCheckScreen } from '../screens/learn/SelfCheckScreen';
import { SessionScreen } from '../screens/learn/SessionScreen';
import { AppLockScreen } from '../screens/lock/AppLockScreen';
import { NightCheckScreen } from '../screens/nightCheck/NightCheckScreen';
import { PastChecksScreen } from '../screens/nightCheck/PastChecksScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SubscriptionScreen } from '../screens/paywall/SubscriptionScreen';
import { BadgesScreen } from '../screens/progress/BadgesScreen';
import { MilestoneScreen } from '../screens/progress/MilestoneScreen';
import { MilestoneTimelineScreen } from '../screens/progress/MilestoneTimelineScreen';
import { RunsScreen } from '../screens/progress/RunsScreen';
import { DocumentScreen } from '../screens/settings/DocumentScreen';
import { EditCountScreen } from '../screens/settings/EditCountScreen';
import { EditGoalScreen } from '../screens/settings/EditGoalScreen';
import { EditReasonScreen } from '../screens/settings/EditReasonScreen';
import { EditRulesScreen } from '../screens/settings/EditRulesScreen';
import { ReminderSettingsScreen } from '../screens/settings/ReminderSettingsScreen';
import { ThemesScreen } from '../screens/settings/themes/ThemesScreen';
import { ExerciseChooserScreen } from '../screens/urge/exercises/ExerciseChooserScreen';
import { ExerciseScreen } from '../screens/urge/exercises/ExerciseScreen';
import { UrgeScreen } from '../screens/urge/UrgeScreen';
import { PretendChatScreen } from '../screens/write/chat/PretendChatScreen';
import { IncidentEditorScreen } from '../screens/write/IncidentEditorScreen';
import { IncidentsScreen } from '../screens/write/IncidentsScreen';
import { JournalEditorScreen } from '../screens/write/JournalEditorScreen';
import { JournalScreen } from '../screens/write/JournalScreen';
import { TriggerEditorScreen } from '../screens/write/TriggerEditorScreen';
import { TriggersScreen } from '../screens/write/TriggersScreen';
import { UrgeEditorScreen } from '../screens/write/UrgeEditorScreen';
import { UrgeHistoryScreen } from '../screens/write/UrgeHistoryScreen';

/** The screens above the tabs, which exist only after onboarding. */
export const mainScreens = {
  Urge: UrgeScreen,
  Exercises: ExerciseChooserScreen,
  Exercise: ExerciseScreen,
  NightCheck: NightCheckScreen,
  PastChecks: PastChecksScreen,
  Journal: JournalScreen,
  JournalEditor: JournalEditorScreen,
  Incidents: IncidentsScreen,
  IncidentEditor: IncidentEditorScreen,
  Triggers: TriggersScreen,
  TriggerEditor: TriggerEditorScreen,
  UrgeHistory: UrgeHistoryScreen,
  UrgeEditor: UrgeEditorScreen,
  PretendChat: PretendChatScreen,
  Course: CourseScreen,
  Session: SessionScreen,
  Patterns: PatternsScreen,
  Pattern: PatternScreen,
  SelfCheck: SelfCheckScreen,
  SelfCheckReview: SelfCheckReviewScreen,
  SafetyPlan: SafetyPlanScreen,
  SafetyPlanEditor: SafetyPlanEditorScreen,
  Milestone: MilestoneScreen,
  Milestones: MilestoneTimelineScreen,
  Runs: RunsScreen,
  Badges: BadgesScreen,
  EditCount: EditCountScreen,
  EditReason: EditReasonScreen,
  EditRules: EditRulesScreen,
  EditGoal: EditGoalScreen,
  ReminderSettings: ReminderSettingsScreen,
  Themes: ThemesScreen,
  Paywall: {
    screen: PaywallScreen,
    options: { animation: 'slide_from_bottom' },
  },
  Subscription: SubscriptionScreen,
} as const;

/** The screens that exist before onboarding too. */
export const commonScreens = {
  Document: DocumentScreen,
  Helplines: HelplinesScreen,
  AppLock: AppLockScreen,
};
