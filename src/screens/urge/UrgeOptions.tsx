import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircleDashed from 'lucide-react-native/icons/message-circle-dashed';
import Phone from 'lucide-react-native/icons/phone';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { Grid } from '../../components/Grid';
import { ThemedText } from '../../components/ThemedText';
import type { UrgeAction } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectMostHelpfulAction } from '../../store/selectors/urgeInsights';
import { OptionTile } from './OptionTile';

/** The four things to do instead. Each opens a screen that returns to the urge. */
export function UrgeOptions({
  onUse,
}: {
  onUse(action: UrgeAction): void;
}): ReactElement {
  const { navigate } = useNavigation();
  const helpfulAction = useAppSelector(selectMostHelpfulAction);

  function getActionProps(
    action: UrgeAction,
    openScreen: () => void,
  ): { hasHelpedBefore: boolean; onPress(): void } {
    return {
      hasHelpedBefore: action === helpfulAction,
      onPress() {
        onUse(action);
        openScreen();
      },
    };
  }

  return (
    <>
      <ThemedText role="heading" variant="label">
        Or try one of these
      </ThemedText>
      <Grid gap="sm">
        <OptionTile
          label="Breathe"
          icon={Wind}
          {...getActionProps('exercise', () =>
            navigate('Exercises', { closesOnChoice: true }),
          )}
        />
        <OptionTile
          label="Pretend message"
          icon={MessageCircleDashed}
          {...getActionProps('pretend', () => navigate('PretendChat'))}
        />
        <OptionTile
          label="What really happened"
          icon={FileText}
          tone="warning"
          {...getActionProps('reread', () =>
            navigate('Incidents', { isReading: true }),
          )}
        />
        <OptionTile
          label="Helplines"
          icon={Phone}
          tone="success"
          {...getActionProps('helpline', () => navigate('Helplines'))}
        />
      </Grid>
    </>
  );
}
