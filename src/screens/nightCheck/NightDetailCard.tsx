import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Inline, Stack } from '../../components/Stack';
import { useDateFormatter } from '../../components/SystemSettings';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import type { LocalDate, NightCheck } from '../../domain/records';
import { getPullLabel } from './nightLabels';
import { getNightStatus, NIGHT_STATUS_LABELS } from './NightMark';

interface NightDetailCardProps {
  nightDate: LocalDate;
  nightCheck: NightCheck | undefined;
  /** Whether the night can still be saved. */
  isOpen: boolean;
}

export function NightDetailCard({
  nightDate,
  nightCheck,
  isOpen,
}: NightDetailCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatDateAs } = useDateFormatter();
  const status = getNightStatus(nightCheck, isOpen);
  const { note = '', pulls = [] } = nightCheck ?? {};
  return (
    <Card gap="md">
      <Inline wraps gap="sm" justify="space-between">
        <Stack>
          <ThemedText role="heading" variant="label">
            {formatDateAs('weekday', nightDate)} night
          </ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {formatDateAs('date', nightDate)}
          </ThemedText>
        </Stack>
        <Tag
          label={NIGHT_STATUS_LABELS[status]}
          tone={status === 'kept' ? 'success' : 'primary'}
        />
      </Inline>
      {note !== '' && <ThemedText>{note}</ThemedText>}
      {pulls.length > 0 && (
        <Stack gap="sm">
          <ThemedText variant="caption" color="secondaryText">
            What pulled at you
          </ThemedText>
          <Inline wraps gap="sm">
            {pulls.map(pull => (
              <Tag key={pull} label={getPullLabel(pull)} />
            ))}
          </Inline>
        </Stack>
      )}
      {isOpen && (
        <Button
          variant="tonal"
          size="small"
          label={nightCheck ? 'Change this check' : 'Check in'}
          onPress={() => navigation.navigate('NightCheck')}
        />
      )}
    </Card>
  );
}
