import { useNavigation } from '@react-navigation/native';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PanelScreen } from '../../components/screen/PanelScreen';
import { useCurrentRun, useIsUpcoming } from '../../hooks/useCount';
import { ContactSheet } from '../common/ContactSheet';
import { RulesCard } from '../common/RulesCard';
import { AfterContactCard } from './AfterContactCard';
import { GoalCard } from './GoalCard';
import { HomeHeader } from './HomeHeader';
import { MilestoneAnnouncement } from './MilestoneAnnouncement';
import { NextSessionCard } from './NextSessionCard';
import { NightCheckCard } from './NightCheckCard';
import { ReminderBanner } from './ReminderBanner';
import { UpcomingCard } from './UpcomingCard';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const run = useCurrentRun();
  const isUpcoming = useIsUpcoming();
  const [isContactSheetOpen, setIsContactSheetOpen] = useState(false);

  return (
    <>
      <PanelScreen
        scrollKey={run.id}
        header={<HomeHeader isUpcoming={isUpcoming} />}
        footer={
          <Button
            icon={Waves}
            label="I want to reach out"
            onPress={() => navigation.navigate('Urge')}
          />
        }
      >
        <ReminderBanner />
        <AfterContactCard />
        {isUpcoming ? <UpcomingCard /> : <GoalCard />}
        <NightCheckCard />
        <NextSessionCard />
        {!isUpcoming && (
          <Button
            variant="text"
            size="small"
            label="We were in touch"
            onPress={() => setIsContactSheetOpen(true)}
          />
        )}
        <RulesCard />
      </PanelScreen>
      <ContactSheet
        isOpen={isContactSheetOpen}
        onClose={() => setIsContactSheetOpen(false)}
      />
      <MilestoneAnnouncement isSuspended={isContactSheetOpen} />
    </>
  );
}
