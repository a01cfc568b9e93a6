import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { useIsLargeText } from '../../../components/hooks/useIsLargeText';
import { IconButton } from '../../../components/IconButton';
import { Dialog } from '../../../components/overlay/Dialog';
import { Inline, Stack } from '../../../components/Stack';
import { ThemedText } from '../../../components/ThemedText';
import { showToast } from '../../../components/Toast';
import { FREE_RECORD_LIMITS } from '../../../domain/freeLimits';
import { getRemainingMessageCount } from '../../../domain/pretendChat';
import { countCharacters } from '../../../domain/text';
import { PRETEND_MESSAGE_LIMIT } from '../../../domain/writing';
import { useIsPro } from '../../../hooks/useIsPro';
import { usePaywall } from '../../../hooks/usePaywall';
import { formatCount } from '../../../utils/formatCount';
import { TextStatus } from '../TextStatus';
import { useComposerForm } from './useComposerForm';

interface ComposerProps {
  messageCount: number;
  onSaved(): void;
}

/** The character count shows from this length. */
const COUNT_THRESHOLD = 0.8 * PRETEND_MESSAGE_LIMIT;

export function Composer({
  messageCount,
  onSaved,
}: ComposerProps): ReactElement {
  const openPaywall = usePaywall();
  const isLargeText = useIsLargeText();
  const remainingCount = getRemainingMessageCount(messageCount, useIsPro());
  const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);
  const form = useComposerForm({
    onSaved,
    onLimitReached() {
      Keyboard.dismiss();
      setIsLimitDialogOpen(true);
    },
  });
  const { value, onChangeText } = form.getTextFieldProps('body');
  const characterCount = countCharacters(value);
  const isCountShown = characterCount >= COUNT_THRESHOLD;

  function closeLimitDialog(): void {
    setIsLimitDialogOpen(false);
  }

  function saveWithPro(): void {
    closeLimitDialog();
    openPaywall('pretendMessages', form.submit);
  }

  function discardMessage(): void {
    closeLimitDialog();
    form.discardChanges();
    showToast('You said it. Nothing was saved or sent.');
  }

  return (
    <>
      {remainingCount !== null && !isCountShown && (
        <ThemedText
          variant="cell"
          weight="regular"
          color="secondaryText"
          align="center"
        >
          {remainingCount > 0
            ? `${formatCount(remainingCount, 'free message')} left`
            : 'No free messages left. You can still write.'}
        </ThemedText>
      )}
      {isCountShown && (
        <TextStatus text={value} characterLimit={PRETEND_MESSAGE_LIMIT} />
      )}
      <Inline gap="sm" align="flex-end">
        <Stack isFlexible>
          <TextField
            label="Message"
            isLabelHidden
            placeholder={isLargeText ? 'Write…' : "Write what you'd say…"}
            lineCount={1}
            maxLineCount={isLargeText ? 2 : 4}
            value={value}
            onChangeText={onChangeText}
          />
        </Stack>
        <SubmitButton
          icon={ArrowUp}
          label="Keep message"
          color="onPrimary"
          fill="primary"
          disabled={characterCount === 0}
          onPress={form.submit}
        />
      </Inline>
      <Dialog
        isOpen={isLimitDialogOpen}
        title="Keep this one, or let it go?"
        message={`You have used your ${FREE_RECORD_LIMITS.pretendMessages} free messages. Pro keeps as many as you write. Either way, it is never sent.`}
        onClose={closeLimitDialog}
      >
        <Stack gap="sm">
          <Button
            variant="outline"
            label="Keep it with Pro"
            onPress={saveWithPro}
          />
          <Button
            variant="tonal"
            label="Let it go unsaved"
            onPress={discardMessage}
          />
        </Stack>
        <Button
          variant="text"
          label="Keep writing"
          onPress={closeLimitDialog}
        />
      </Dialog>
    </>
  );
}

/** The margin centers the button on a one-line field. */
const SubmitButton = styled(IconButton)`
  margin-bottom: 5px;
`;
