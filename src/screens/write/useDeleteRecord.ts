import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { useConfirmation } from '../../components/overlay/Confirmation';
import { showToast } from '../../components/Toast';
import type { WriteCollection } from '../../domain/writing';
import { useAppDispatch } from '../../store/hooks';
import { deleteRecord } from '../../store/thunks/writing';
import { COLLECTION_LABELS } from './collectionLabels';

/** Returns a stable function that asks for confirmation and resolves to whether the record `id` is deleted. */
export function useDeleteRecord(
  collection: WriteCollection,
): (id: string) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  return useLatestCallback(async (id: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${COLLECTION_LABELS[collection].singular}?`,
      message: "You won't be able to get it back.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    const isDeleted =
      isConfirmed && (await dispatch(deleteRecord(collection, id)));
    if (isDeleted) {
      showToast('Deleted');
    }
    return isDeleted;
  });
}
