import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import { IconCircle } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { useDateFormatter } from '../../components/SystemSettings';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { getUrgeType } from '../../content/urgeTypes';
import type { UrgeLog } from '../../domain/records';
import { URGE_ACTION_LABELS, URGE_TYPE_ICONS } from '../common/urgeLabels';
import type { SummaryProps } from './list/listDefinition';

export function getUrgeTitle({ urgeType }: UrgeLog): string {
  return urgeType === null ? 'An urge' : getUrgeType(urgeType).label;
}

export function getOutcomeLabel(actedOn: boolean): string {
  return actedOn ? 'Reached out' : 'Did not reach out';
}

export function UrgeSummary({ record }: SummaryProps<UrgeLog>): ReactElement {
  const { formatDateAs } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const { at, urgeType, actionTaken, actedOn } = record;
  return (
    <Inline gap="md" align="flex-start">
      {!isLargeText && (
        <IconCircle
          icon={urgeType === null ? Waves : URGE_TYPE_ICONS[urgeType]}
        />
      )}
      <Stack isFlexible gap="sm" align="flex-start">
        <Stack>
          <ThemedText variant="label">{getUrgeTitle(record)}</ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {formatDateAs('time', at)}
            {actionTaken !== 'none' && ` · ${URGE_ACTION_LABELS[actionTaken]}`}
          </ThemedText>
        </Stack>
        <Tag
          label={getOutcomeLabel(actedOn)}
          tone={actedOn ? 'neutral' : 'success'}
        />
      </Stack>
    </Inline>
  );
}
