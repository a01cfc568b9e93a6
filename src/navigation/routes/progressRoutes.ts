import { BadgesScreen } from '../../screens/progress/BadgesScreen';
import { MilestoneScreen } from '../../screens/progress/MilestoneScreen';
import { MilestoneTimelineScreen } from '../../screens/progress/MilestoneTimelineScreen';
import { ProgressScreen } from '../../screens/progress/ProgressScreen';
import { RunsScreen } from '../../screens/progress/RunsScreen';

export const progressTabs = { Progress: ProgressScreen };

export const progressScreens = {
  Milestone: MilestoneScreen,
  Milestones: MilestoneTimelineScreen,
  Runs: RunsScreen,
  Badges: BadgesScreen,
};
