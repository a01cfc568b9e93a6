import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import {
  HeaderTitle,
  IllustratedHeader,
} from '../../components/scene/IllustratedHeader';
import { PanelScreen } from '../../components/screen/PanelScreen';
import { CourseCard } from './CourseCard';
import { SupportLinks } from './SupportLinks';

export function LearnHubScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <PanelScreen
      header={
        <IllustratedHeader>
          <HeaderTitle
            title="Learn"
            subtitle="Make sense of it, at your pace"
          />
        </IllustratedHeader>
      }
    >
      <CourseCard />
      <RowGroup>
        <Row
          icon={ScanEye}
          title="Patterns of control"
          subtitle="Ten signs, in plain words"
          onPress={() => navigation.navigate('Patterns')}
        />
        <Row
          icon={ListChecks}
          title="Self-check"
          subtitle="Ten statements, no score"
          onPress={() => navigation.navigate('SelfCheck')}
        />
        <Row
          icon={Wind}
          title="Calming exercises"
          subtitle="Four ways to settle"
          onPress={() => navigation.navigate('Exercises')}
        />
      </RowGroup>
      <SupportLinks />
    </PanelScreen>
  );
}
