import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Eye from 'lucide-react-native/icons/eye';
import Gift from 'lucide-react-native/icons/gift';
import Hand from 'lucide-react-native/icons/hand';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { ThemedText } from '../../components/ThemedText';
import { PATTERNS } from '../../content/patterns';
import { EmergencyBanner } from './EmergencyBanner';

export const PATTERN_ICONS: Record<string, LucideIcon> = {
  gaslighting: CloudFog,
  isolation: DoorClosed,
  monitoring: Eye,
  'put-downs': CloudRain,
  threats: Zap,
  'money-control': Wallet,
  minimizing: Scale,
  'love-bombing': Gift,
  'sexual-pressure': Hand,
  'using-others': Users,
};

export function PatternsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      header={<TopBar title="Patterns of control" onExit={navigation.goBack} />}
    >
      <ThemedText color="secondaryText">
        You may recognize some of these, or none. They describe behavior and
        diagnose no one. Stop reading whenever you like.
      </ThemedText>
      <EmergencyBanner message="If they have hurt or threatened you, get help now. The time after leaving can be the most dangerous." />
      <RowGroup>
        {PATTERNS.map(({ id, title, summary }) => (
          <Row
            key={id}
            icon={PATTERN_ICONS[id]}
            title={title}
            subtitle={summary}
            onPress={() => navigation.navigate('Pattern', { patternId: id })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
