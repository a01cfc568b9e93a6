import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useScreenFocus } from '../../components/hooks/useScreenFocus';
import { ThemedText } from '../../components/ThemedText';
import { useServices } from '../../services/Services';
import { SafetyPlanSection } from './SafetyPlanSection';

/** Fixed, so that it does not disclose the word's length. */
const MASK = '••••••••';

/** Masks `codeWord` until the user asks, and again when they leave the screen or the app. */
export function CodeWordSection({
  codeWord,
}: {
  codeWord: string;
}): ReactElement {
  const { lifecycle } = useServices();
  const screenFocus = useScreenFocus();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => lifecycle.subscribe(() => setIsShown(false)), [lifecycle]);
  useEffect(
    () => screenFocus.subscribe(() => setIsShown(false)),
    [screenFocus],
  );

  const toggleLabel = isShown ? 'Hide' : 'Show';
  return (
    <SafetyPlanSection
      fieldName="codeWord"
      trailing={
        <Button
          variant="text"
          size="small"
          label={toggleLabel}
          aria-label={`${toggleLabel} code word`}
          onPress={() => setIsShown(!isShown)}
        />
      }
    >
      <ThemedText
        variant="reading"
        aria-hidden={!isShown}
        color={isShown ? 'text' : 'secondaryText'}
      >
        {isShown ? codeWord : MASK}
      </ThemedText>
    </SafetyPlanSection>
  );
}
