import { FREE_RECORD_LIMITS } from '../../domain/freeLimits';
import type { EditableCollection } from '../../domain/writing';
import { useIsPro } from '../../hooks/useIsPro';
import { useAppSelector } from '../../store/hooks';
import { selectRecordCount } from '../../store/selectors/writing';
import { formatCount } from '../../utils/formatCount';
import { COLLECTION_LABELS } from './collectionLabels';

/** Returns "3 of 5 free entries" within a free limit, otherwise "12 entries". */
export function useCountLabel(collection: EditableCollection): string {
  const isPro = useIsPro();
  const count = useAppSelector(state => selectRecordCount(state, collection));
  const { singular, plural } = COLLECTION_LABELS[collection];
  if (count === 0) {
    return 'Nothing yet';
  }
  const limit =
    isPro || collection === 'urgeLogs' ? 0 : FREE_RECORD_LIMITS[collection];
  return count <= limit
    ? `${count} of ${limit} free ${plural}`
    : formatCount(count, singular, plural);
}
