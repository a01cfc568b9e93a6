import { CourseScreen } from '../../screens/learn/CourseScreen';
import { LearnHubScreen } from '../../screens/learn/LearnHubScreen';
import { PatternScreen } from '../../screens/learn/PatternScreen';
import { PatternsScreen } from '../../screens/learn/PatternsScreen';
import { SafetyPlanEditorScreen } from '../../screens/learn/SafetyPlanEditorScreen';
import { SafetyPlanScreen } from '../../screens/learn/SafetyPlanScreen';
import { SelfCheckReviewScreen } from '../../screens/learn/SelfCheckReviewScreen';
import { SelfCheckScreen } from '../../screens/learn/SelfCheckScreen';
import { SessionScreen } from '../../screens/learn/SessionScreen';

export const learnTabs = { Learn: LearnHubScreen };

export const learnScreens = {
  Course: CourseScreen,
  Session: SessionScreen,
  Patterns: PatternsScreen,
  Pattern: PatternScreen,
  SelfCheck: SelfCheckScreen,
  SelfCheckReview: SelfCheckReviewScreen,
  SafetyPlan: SafetyPlanScreen,
  SafetyPlanEditor: SafetyPlanEditorScreen,
};
