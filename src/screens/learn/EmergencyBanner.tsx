import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';

export function EmergencyBanner({
  message,
}: {
  message: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      message={message}
      onPress={() => navigation.navigate('Helplines')}
    />
  );
}
