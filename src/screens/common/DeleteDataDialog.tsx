import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Dialog } from '../../components/overlay/Dialog';
import { Stack } from '../../components/Stack';
import { showToast } from '../../components/Toast';
import { useAppDispatch } from '../../store/hooks';
import { deleteAllData } from '../../store/thunks/storage';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteDataDialogProps {
  isOpen: boolean;
  /** Called on cancel, and after the data is deleted. */
  onClose(): void;
}

export function DeleteDataDialog({
  isOpen,
  onClose,
}: DeleteDataDialogProps): ReactElement {
  return (
    <Dialog
      isOpen={isOpen}
      title="Delete all data?"
      message="Everything you saved in Morrow will be removed from this phone. There is no copy to restore. This does not cancel a Morrow Pro subscription."
      onClose={onClose}
    >
      <DeleteDataForm onClose={onClose} />
    </Dialog>
  );
}

function DeleteDataForm({
  onClose,
}: Pick<DeleteDataDialogProps, 'onClose'>): ReactElement {
  const dispatch = useAppDispatch();
  const [typedText, setTypedText] = useState('');

  async function deleteData(): Promise<void> {
    if (await dispatch(deleteAllData())) {
      onClose();
    } else {
      showToast("We couldn't delete your data. Please try again.", 'error');
    }
  }

  return (
    <Stack gap="lg">
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Stack gap="xs">
        <Button
          variant="danger"
          label="Delete everything"
          disabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
          onPress={deleteData}
        />
        <Button variant="text" label="Cancel" onPress={onClose} />
      </Stack>
    </Stack>
  );
}
