import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useConfirmation } from '../../components/overlay/Confirmation';
import type { DraftForm } from '../../hooks/useDraftForm';

interface RestoredDraftBannerProps {
  form: Pick<DraftForm<object>, 'isDraftRestored' | 'discardChanges'>;
  /** Whether the form has no saved values to return to. */
  isNew: boolean;
}

/** Says that `form` opened with a draft, and discards that draft after confirmation. */
export function RestoredDraftBanner({
  form,
  isNew,
}: RestoredDraftBannerProps): ReactElement | null {
  const requestConfirmation = useConfirmation();

  async function discardDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: isNew
        ? "You won't be able to get it back."
        : 'What you saved before stays as it was.',
      confirmLabel: 'Discard draft',
      isDestructive: true,
    });
    if (isConfirmed) {
      form.discardChanges();
    }
  }

  return form.isDraftRestored ? (
    <Banner
      icon={PenLine}
      message="This draft isn't saved yet."
      actionLabel="Discard"
      onPress={discardDraft}
    />
  ) : null;
}
