import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SafetyPlanRow } from '../common/SafetyPlanRow';

export function SupportLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <SafetyPlanRow />
      <Row
        icon={Phone}
        tone="success"
        title="Helplines"
        subtitle="Someone to talk to"
        onPress={() => navigation.navigate('Helplines')}
      />
    </RowGroup>
  );
}
