import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import type { NewRecordLink, SessionLink } from '../../content/sessions';
import { useAddRecord } from '../../hooks/useAddRecord';

/** Opens a screen above the player, so that Back returns to the same step. */
export function SessionLinkButton({
  link,
}: {
  link: SessionLink;
}): ReactElement {
  const navigation = useNavigation();
  if ('collection' in link) {
    return <NewRecordCard link={link} />;
  }
  return (
    <LinkCard
      label={link.label}
      onPress={() =>
        'screen' in link
          ? navigation.navigate(link.screen)
          : navigation.navigate('Exercise', { exerciseId: link.exerciseId })
      }
    />
  );
}

function NewRecordCard({ link }: { link: NewRecordLink }): ReactElement {
  const { isLocked, addRecord } = useAddRecord(link.collection);
  return (
    <LinkCard label={link.label} isLocked={isLocked} onPress={addRecord} />
  );
}

interface LinkCardProps {
  label: string;
  isLocked?: boolean;
  onPress(): void;
}

function LinkCard({
  label,
  isLocked = false,
  onPress,
}: LinkCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Inline gap="md">
        <Stack isFlexible>
          <ThemedText variant="label" color="primaryText">
            {label}
          </ThemedText>
        </Stack>
        {isLocked ? (
          <Tag label="Pro" />
        ) : (
          <Icon icon={ArrowRight} color="primaryText" />
        )}
      </Inline>
    </Card>
  );
}
