import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { showToast } from '../../components/Toast';
import { useAppLock } from '../../hooks/useAppLock';
import { useAppDispatch } from '../../store/hooks';
import { loadSavedData } from '../../store/thunks/storage';
import { DeleteDataDialog } from '../common/DeleteDataDialog';

const TITLE = "We couldn't open your saved data";

export function ReadFailureNotice(): ReactElement {
  const dispatch = useAppDispatch();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const { isLocked } = useAppLock();
  useAnnouncement(isLocked ? undefined : TITLE);

  async function retryRead(): Promise<void> {
    if (!(await dispatch(loadSavedData()))) {
      showToast("It still won't open. Nothing has been changed.", 'error');
    }
  }

  return (
    <Stack gap="lg">
      <Stack gap="sm">
        <ThemedText
          role="heading"
          variant="heading"
          color="onScene"
          align="center"
        >
          {TITLE}
        </ThemedText>
        <ThemedText color="onScene" align="center">
          Nothing has been deleted. If trying again doesn't help, restart your
          phone or update Morrow.
        </ThemedText>
      </Stack>
      <Stack gap="xs">
        <Button variant="scenePrimary" label="Try again" onPress={retryRead} />
        <Button
          variant="sceneText"
          size="small"
          label="Delete it and start anew"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </Stack>
      <DeleteDataDialog
        isOpen={isDeleteDialogOpen}
        onClose={() => setIsDeleteDialogOpen(false)}
      />
    </Stack>
  );
}
