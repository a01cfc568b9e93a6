import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { FREE_HISTORY_DAYS } from '../../domain/freeLimits';
import { usePaywall } from '../../hooks/usePaywall';
import { formatCount } from '../../utils/formatCount';

interface HiddenHistoryRowProps {
  /** The number of items that the free history limit hides. Nothing renders for 0. */
  count: number;
  /** The singular name of an item, such as "check". */
  noun: string;
}

export function HiddenHistoryRow({
  count,
  noun,
}: HiddenHistoryRowProps): ReactElement | null {
  const openPaywall = usePaywall();
  if (count === 0) {
    return null;
  }
  return (
    <Card onPress={() => openPaywall('history')}>
      <Row
        icon={Archive}
        title={formatCount(count, `older ${noun}`)}
        subtitle={`Saved, over ${FREE_HISTORY_DAYS} days old`}
        trailing={<Tag label="Pro" />}
      />
    </Card>
  );
}
