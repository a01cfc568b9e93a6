import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/DateTimeField';
import { TextField } from '../../components/form/TextField';
import {
  BottomSheet,
  SheetContent,
} from '../../components/overlay/BottomSheet';
import { useDateFormatter } from '../../components/SystemSettings';
import { ThemedText } from '../../components/ThemedText';
import {
  CONTACT_NOTE_LIMIT,
  contactNoteSchema,
  getContactTimeError,
} from '../../domain/contactReport';
import { getElapsedTime } from '../../domain/runs';
import { MINUTE_MS } from '../../domain/time';
import { useNow } from '../../hooks/useClockValue';
import { useCurrentRun } from '../../hooks/useCount';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useServices } from '../../services/Services';
import { useAppDispatch } from '../../store/hooks';
import { reportContact } from '../../store/thunks/runs';
import { formatCount } from '../../utils/formatCount';

interface ContactSheetProps {
  isOpen: boolean;
  /** Called on cancel, and after the contact is saved. */
  onClose(): void;
}

const DRAFT_KEY = 'contact';

export function ContactSheet({
  isOpen,
  onClose,
}: ContactSheetProps): ReactElement {
  return (
    <BottomSheet isOpen={isOpen} title="We were in touch" onClose={onClose}>
      <ContactForm onClose={onClose} />
    </BottomSheet>
  );
}

function ContactForm({
  onClose,
}: Pick<ContactSheetProps, 'onClose'>): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { formatTimestamp } = useDateFormatter();
  const now = useNow(MINUTE_MS);
  // The form keeps the run that it opened with, so a second confirmation cannot end the new one.
  const [run] = useState(useCurrentRun());
  // Not part of the draft: a time picked and cancelled days ago must not be the next default.
  const [contactAt, setContactAt] = useState<Date | null>(null);
  const { days } = getElapsedTime(run.startAt, contactAt ?? now);
  const [timeError, setTimeError] = useState<string>();

  const form = useDraftForm({
    draftKey: DRAFT_KEY,
    initialValues: { note: '' },
    getSchema: () => contactNoteSchema,
    async onSubmit({ note }) {
      const isSaved = await dispatch(
        reportContact(
          { runId: run.id, contactAt, note },
          { draftKey: DRAFT_KEY },
        ),
      );
      if (isSaved) {
        onClose();
      }
      return isSaved;
    },
  });

  async function confirmContact(): Promise<void> {
    const confirmedAt = clock.now();
    const error = getContactTimeError(
      contactAt ?? confirmedAt,
      run.startAt,
      confirmedAt,
      formatTimestamp(run.startAt),
    );
    setTimeError(error);
    if (error === undefined) {
      await form.submit();
    }
  }

  return (
    <SheetContent
      footer={
        <>
          <Button label="Start a new count" onPress={confirmContact} />
          <Button variant="text" label="Cancel" onPress={onClose} />
        </>
      }
    >
      <ThemedText color="secondaryText">
        {days > 0
          ? `It happens, and your ${formatCount(
              days,
              'day',
            )} still happened too. `
          : 'It happens. '}
        A new count starts from this time. A message you didn't answer, or
        contact for children, court or safety, need not count.
      </ThemedText>
      <DateTimeField
        label="When was it?"
        mode="datetime"
        value={contactAt ?? now}
        minimumDate={new Date(run.startAt)}
        maximumDate={now}
        error={timeError}
        onChange={date => {
          setContactAt(date);
          setTimeError(undefined);
        }}
      />
      <TextField
        label="What happened?"
        isOptional
        placeholder="A line for your future self"
        lineCount={2}
        characterLimit={CONTACT_NOTE_LIMIT}
        isCountQuiet
        {...form.getTextFieldProps('note')}
      />
    </SheetContent>
  );
}
