import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { useAccessibilityFocus } from '../../components/hooks/useAccessibilityFocus';
import { useBackButton } from '../../components/hooks/useBackButton';
import { PanelScreen } from '../../components/screen/PanelScreen';
import { SegmentedProgress } from '../../components/SegmentedProgress';
import { Inline, Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { SESSIONS, type Session, type TextBlock } from '../../content/sessions';
import { useProfile } from '../../hooks/useCount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSessionCompleted } from '../../store/selectors/course';
import { completeSession } from '../../store/thunks/learn';
import { spacing } from '../../theme/spacing';
import { ReadingHeader } from './ReadingHeader';
import { BlockQuote, BulletList } from './ReadingText';
import { SessionLinkButton } from './SessionLinkButton';
import { SessionTimer } from './SessionTimer';

interface SessionPlayerProps {
  session: Session;
  /** Called once the completion is stored. */
  onComplete(): void;
}

export function SessionPlayer({
  session,
  onComplete,
}: SessionPlayerProps): ReactElement {
  const dispatch = useAppDispatch();
  const isCompleted = useAppSelector(state =>
    selectIsSessionCompleted(state, session.id),
  );
  // The store changes before the write ends, and the button's label must not follow it.
  const [isRereading] = useState(isCompleted);
  const [stepIndex, setStepIndex] = useState(0);
  const titleRef = useAccessibilityFocus(stepIndex);
  const { steps } = session;
  const { title, body, timerSeconds, links } = steps[stepIndex];
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useBackButton(showPreviousStep, stepIndex > 0);

  async function finishSession(): Promise<void> {
    if (await dispatch(completeSession(session.id))) {
      onComplete();
    }
  }

  return (
    <PanelScreen
      scrollKey={stepIndex}
      header={
        <ReadingHeader
          exitKind="close"
          overline={`Session ${session.id} of ${SESSIONS.length}`}
          title={session.title}
        />
      }
      footer={
        <Inline wraps gap="md" align="stretch">
          {stepIndex > 0 && (
            <BackButton
              variant="outline"
              label="Back"
              onPress={showPreviousStep}
            />
          )}
          {stepIndex < steps.length - 1 ? (
            <ForwardButton
              label="Next"
              onPress={() => setStepIndex(stepIndex + 1)}
            />
          ) : (
            <ForwardButton
              label={isRereading ? 'Finish' : 'Mark complete'}
              onPress={finishSession}
            />
          )}
        </Inline>
      }
    >
      <Step gap="lg">
        <SegmentedProgress
          label={`Step ${stepIndex + 1} of ${steps.length}`}
          segmentCount={steps.length}
          filledCount={stepIndex + 1}
        />
        <View ref={titleRef} accessible role="heading">
          <ThemedText variant="subtitle">{title}</ThemedText>
        </View>
        {body.map((block, index) => (
          <StepBlock key={index} block={block} />
        ))}
        {timerSeconds !== undefined && (
          <SessionTimer durationSeconds={timerSeconds} />
        )}
        {links?.map(link => (
          <SessionLinkButton key={link.label} link={link} />
        ))}
      </Step>
    </PanelScreen>
  );
}

function StepBlock({ block }: { block: TextBlock }): ReactElement {
  const profile = useProfile();
  if (typeof block === 'string') {
    return <ThemedText variant="reading">{block}</ThemedText>;
  }
  if ('list' in block) {
    return <BulletList lines={block.list} />;
  }
  return (
    <BlockQuote
      text={'quote' in block ? block.quote : profile[block.profileField]}
    />
  );
}

const Step = styled(Stack)`
  padding: 0 ${spacing.xs}px;
`;

const BackButton = styled(Button)`
  flex-grow: 1;
`;

const ForwardButton = styled(Button)`
  flex-grow: 3;
  max-width: 100%;
`;
