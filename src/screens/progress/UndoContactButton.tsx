import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/overlay/Confirmation';
import { useDateFormatter } from '../../components/SystemSettings';
import { showToast } from '../../components/Toast';
import type { Run } from '../../domain/records';
import { useAppDispatch } from '../../store/hooks';
import { undoContact } from '../../store/thunks/runs';

/** Undoes the contact that started `run`, after confirmation. */
export function UndoContactButton({ run }: { run: Run }): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { formatDateAs } = useDateFormatter();

  async function confirmUndo(): Promise<void> {
    const dateText = formatDateAs('dateWithYear', run.startAt);
    const isConfirmed = await requestConfirmation({
      title: 'Undo this contact?',
      message: `Your earlier count carries on as if you had not been in touch on ${dateText}. Your urges stay. Any note about that contact is removed.`,
      confirmLabel: 'Undo contact',
    });
    if (isConfirmed && (await dispatch(undoContact(run.id)))) {
      showToast('Your earlier count carries on');
    }
  }

  return (
    <Button
      variant="tonal"
      size="small"
      icon={Undo}
      label="Undo the last contact"
      onPress={confirmUndo}
    />
  );
}
