import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/screen/Screen';
import { TopBar } from '../../../components/screen/TopBar';
import { ThemedText } from '../../../components/ThemedText';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnboarded } from '../../../store/selectors/startup';
import { SafetyPlanRow } from '../SafetyPlanRow';
import { HelplineList } from './HelplineList';

export function HelplinesScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  return (
    <Screen header={<TopBar title="Helplines" onExit={navigation.goBack} />}>
      <HelplineList />
      {isOnboarded && (
        <Card>
          <SafetyPlanRow emptySubtitle="A helpline can help you fill it in" />
        </Card>
      )}
      <ThemedText variant="caption" color="secondaryText" align="center">
        Morrow is not a crisis line. These services are independent of it.
      </ThemedText>
    </Screen>
  );
}
