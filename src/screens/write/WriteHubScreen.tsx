import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircleDashed from 'lucide-react-native/icons/message-circle-dashed';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card } from '../../components/Card';
import { Grid } from '../../components/Grid';
import { IconCircle } from '../../components/Icon';
import { Row } from '../../components/Row';
import {
  HeaderTitle,
  IllustratedHeader,
} from '../../components/scene/IllustratedHeader';
import { PanelScreen } from '../../components/screen/PanelScreen';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { EditableCollection } from '../../domain/writing';
import type { Tone } from '../../theme/colors';
import { COLLECTION_LABELS } from './collectionLabels';
import { LatestEntryCard } from './LatestEntryCard';
import { useCountLabel } from './useCountLabel';

interface CollectionTileProps {
  collection: EditableCollection;
  routeName: 'Journal' | 'Incidents' | 'Triggers' | 'UrgeHistory';
  icon: LucideIcon;
  tone: Tone;
}

const TILES: CollectionTileProps[] = [
  {
    collection: 'journalEntries',
    routeName: 'Journal',
    icon: NotebookPen,
    tone: 'primary',
  },
  {
    collection: 'incidentEntries',
    routeName: 'Incidents',
    icon: FileText,
    tone: 'warning',
  },
  { collection: 'triggers', routeName: 'Triggers', icon: Zap, tone: 'danger' },
  {
    collection: 'urgeLogs',
    routeName: 'UrgeHistory',
    icon: Waves,
    tone: 'success',
  },
];

function CollectionTile({
  collection,
  routeName,
  icon,
  tone,
}: CollectionTileProps): ReactElement {
  const navigation = useNavigation();
  const countLabel = useCountLabel(collection);
  return (
    <TileCard gap="md" onPress={() => navigation.navigate(routeName)}>
      <IconCircle icon={icon} tone={tone} />
      <Stack>
        <ThemedText weight="medium">
          {COLLECTION_LABELS[collection].title}
        </ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          {countLabel}
        </ThemedText>
      </Stack>
    </TileCard>
  );
}

export function WriteHubScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <PanelScreen
      header={
        <IllustratedHeader>
          <HeaderTitle title="Write" subtitle="For your eyes only" />
        </IllustratedHeader>
      }
    >
      <Grid>
        {TILES.map(tile => (
          <CollectionTile key={tile.collection} {...tile} />
        ))}
      </Grid>
      <Card>
        <Row
          icon={MessageCircleDashed}
          title={COLLECTION_LABELS.pretendMessages.title}
          subtitle="Say it without sending it"
          onPress={() => navigation.navigate('PretendChat')}
        />
      </Card>
      <LatestEntryCard />
    </PanelScreen>
  );
}

const TileCard = styled(Card)`
  flex-grow: 1;
  justify-content: space-between;
  min-height: 140px;
`;
