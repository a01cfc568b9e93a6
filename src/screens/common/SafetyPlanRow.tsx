import { useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { useAppSelector } from '../../store/hooks';

/** `emptySubtitle` shows until a plan is saved. */
export function SafetyPlanRow({
  emptySubtitle = 'Fill it in while you are calm',
}: {
  emptySubtitle?: string;
}): ReactElement {
  const navigation = useNavigation();
  const hasPlan = useAppSelector(state => state.safetyPlan !== null);
  return (
    <Row
      icon={Shield}
      tone="success"
      title="Safety plan"
      subtitle={hasPlan ? 'Here when you need it' : emptySubtitle}
      onPress={() => navigation.navigate('SafetyPlan')}
    />
  );
}
