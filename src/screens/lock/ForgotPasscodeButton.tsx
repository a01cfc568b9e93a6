import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlay/Dialog';
import { DeleteDataDialog } from '../common/DeleteDataDialog';

export function ForgotPasscodeButton(): ReactElement {
  const [openDialog, setOpenDialog] = useState<'notice' | 'delete' | null>(
    null,
  );
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <Button
        variant="sceneText"
        size="small"
        label="Forgot passcode?"
        onPress={() => setOpenDialog('notice')}
      />
      <Dialog
        isOpen={openDialog === 'notice'}
        title="Forgot your passcode?"
        message="It can't be reset or recovered. Without it, the only way back in is to delete all data and start again."
        onClose={closeDialog}
      >
        <Button label="Keep trying" onPress={closeDialog} />
        <Button
          variant="dangerText"
          label="Delete all data"
          onPress={() => setOpenDialog('delete')}
        />
      </Dialog>
      <DeleteDataDialog
        isOpen={openDialog === 'delete'}
        onClose={closeDialog}
      />
    </>
  );
}
