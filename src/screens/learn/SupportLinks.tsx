import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAppSelector } from '../../store/hooks';

export function SupportLinks(): ReactElement {
  const navigation = useNavigation();
  const hasPlan = useAppSelector(state => state.safetyPlan !== null);
  return (
    <RowGroup>
      <Row
        icon={Shield}
        tone="success"
        title="Safety plan"
        subtitle={
          hasPlan ? 'Here when you need it' : 'Fill it in while you are calm'
        }
        onPress={() => navigation.navigate('SafetyPlan')}
      />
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
