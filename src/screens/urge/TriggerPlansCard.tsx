import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { useAppSelector } from '../../store/hooks';
import { selectTriggers } from '../../store/selectors/writing';
import { formatInteger } from '../../utils/formatCount';

const MAX_PLAN_COUNT = 5;

export function TriggerPlansCard(): ReactElement | null {
  const navigation = useNavigation();
  const triggers = useAppSelector(selectTriggers);
  if (triggers.length === 0) {
    return null;
  }
  return (
    <Card gap="md">
      <ThemedText role="heading" variant="label">
        Your plans
      </ThemedText>
      {triggers.slice(0, MAX_PLAN_COUNT).map(({ id, trigger, plan }) => (
        <Stack key={id} accessible>
          <ThemedText variant="smallLabel" color="primaryText">
            {trigger}
          </ThemedText>
          <ThemedText>{plan}</ThemedText>
        </Stack>
      ))}
      {triggers.length > MAX_PLAN_COUNT && (
        <Button
          variant="tonal"
          size="small"
          label={`See all ${formatInteger(triggers.length)}`}
          onPress={() => navigation.navigate('Triggers')}
        />
      )}
    </Card>
  );
}
