import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getLatestMilestoneDays } from '../../domain/milestones';
import { useMilestoneDisplay } from '../common/useMilestoneDisplay';

/**
 * Opens the newest reached milestone once, as soon as Home is visible and `isSuspended` is false.
 * It is a component rather than a hook so that a focus change does not render the rest of Home.
 */
export function MilestoneAnnouncement({
  isSuspended,
}: {
  isSuspended: boolean;
}): null {
  const navigation = useNavigation();
  const { isScreenVisible, elapsedDays, getShownDays } = useMilestoneDisplay();
  const days = getLatestMilestoneDays(elapsedDays);
  const canAnnounce = isScreenVisible && !isSuspended;

  useEffect(() => {
    // isFocused() also covers a navigation that has not rendered yet, such as a tap on the urge button.
    if (canAnnounce && navigation.isFocused() && days > getShownDays()) {
      navigation.navigate('Milestone', { days });
    }
  }, [canAnnounce, days, getShownDays, navigation]);

  return null;
}
