import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useLatestCallback } from '../../../components/hooks/useLatestCallback';
import { getDraftKey, pretendMessageSchema } from '../../../domain/writing';
import { useDraftForm, type DraftForm } from '../../../hooks/useDraftForm';
import { useAppDispatch } from '../../../store/hooks';
import {
  checkCanSaveRecord,
  savePretendMessage,
} from '../../../store/thunks/writing';

interface ComposerFormOptions {
  onSaved(): void;
  /** Called in place of a save at the free limit. The text stays in the form. */
  onLimitReached(): void;
}

const DRAFT_KEY = getDraftKey('pretendMessages');

/** The form of the next pretend message. A stored save empties it. */
export function useComposerForm({
  onSaved,
  onLimitReached,
}: ComposerFormOptions): DraftForm<{ body: string }> {
  const dispatch = useAppDispatch();
  const [messageId, setMessageId] = useState(() => createUuid());

  // Text typed while the write was pending stays in the field.
  const removeSavedText = useLatestCallback((savedText: string): void => {
    form.setFields({ body: form.values.body.replace(savedText, '') });
  });

  const form: DraftForm<{ body: string }> = useDraftForm({
    draftKey: DRAFT_KEY,
    initialValues: { body: '' },
    getSchema: () => pretendMessageSchema,
    async onSubmit(values) {
      if (!dispatch(checkCanSaveRecord('pretendMessages', messageId))) {
        onLimitReached();
        return false;
      }
      const isSaved = await dispatch(
        savePretendMessage(messageId, values, { draftKey: DRAFT_KEY }),
      );
      if (isSaved) {
        removeSavedText(values.body);
        setMessageId(createUuid());
        onSaved();
      }
      return isSaved;
    },
  });
  return form;
}
