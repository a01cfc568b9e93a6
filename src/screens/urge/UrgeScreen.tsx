import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useAccessibilityFocus } from '../../components/hooks/useAccessibilityFocus';
import { Dialog } from '../../components/overlay/Dialog';
import { PanelScreen } from '../../components/screen/PanelScreen';
import { Stack } from '../../components/Stack';
import { showToast } from '../../components/Toast';
import { getRunStatus } from '../../domain/runs';
import { useCurrentRun } from '../../hooks/useCount';
import { useServices } from '../../services/Services';
import { useAppStore } from '../../store/hooks';
import { selectCurrentRun } from '../../store/selectors/runs';
import { CONTROL_HEIGHT } from '../../theme/spacing';
import { ContactSheet } from '../common/ContactSheet';
import { RulesCard } from '../common/RulesCard';
import { NextStepCard } from './NextStepCard';
import { ReasonHeader } from './ReasonHeader';
import { TriggerPlansCard } from './TriggerPlansCard';
import { UrgeClosing } from './UrgeClosing';
import { UrgeOptions } from './UrgeOptions';
import { UrgeTypeGrid } from './UrgeTypeGrid';
import { useIsNarrowScreen } from './useIsNarrowScreen';
import { useUrge } from './useUrge';

type Outcome = 'resisted' | 'reachedOut' | 'reachedOutBeforeStart';

/** Smaller type at full height, which keeps each outcome on one line. */
const NARROW_BUTTON_PROPS = {
  size: 'small',
  style: { minHeight: CONTROL_HEIGHT },
} as const;

export function UrgeScreen(): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const { clock } = useServices();
  // The run at opening, which a confirmed contact replaces.
  const [run] = useState(useCurrentRun());
  const urge = useUrge();
  // Held here because the header remounts with the scroll view, and must take focus only once.
  const reasonRef = useAccessibilityFocus();
  const [savedOutcome, setSavedOutcome] = useState<Outcome>();
  const [blockedExit, setBlockedExit] = useState<NavigationAction>();
  const buttonProps = useIsNarrowScreen() ? NARROW_BUTTON_PROPS : undefined;
  const hasActed = urge.actionTaken !== 'none';

  usePreventRemove(hasActed && savedOutcome === undefined, ({ data }) =>
    setBlockedExit(data.action),
  );

  async function finishUrge(outcome: Outcome): Promise<void> {
    // The outcome buttons replace "Breathe with me first", so its second tap can land on them.
    if (!navigation.isFocused()) {
      return;
    }
    if (await urge.saveOutcome(outcome !== 'resisted')) {
      setBlockedExit(undefined);
      setSavedOutcome(outcome);
    }
  }

  function finishReachedOut(): Promise<void> {
    const isUpcoming = getRunStatus(run, clock.now()) === 'upcoming';
    return finishUrge(isUpcoming ? 'reachedOutBeforeStart' : 'reachedOut');
  }

  function startBreathing(): void {
    urge.recordAction('exercise');
    navigation.navigate('Exercise', {
      exerciseId: 'counting',
      startsAtOnce: true,
    });
  }

  function openHelplines(): void {
    urge.recordAction('helpline');
    navigation.navigate('Helplines');
  }

  function closeContactSheet(): void {
    // A slow save calls this again after Cancel has already left the screen.
    if (!navigation.isFocused()) {
      return;
    }
    if (selectCurrentRun(store.getState())?.id === run.id) {
      showToast('Urge saved. Your count is unchanged.');
    }
    navigation.goBack();
  }

  if (savedOutcome === 'resisted' || savedOutcome === 'reachedOutBeforeStart') {
    return <UrgeClosing hasResisted={savedOutcome === 'resisted'} />;
  }

  const resistedButton = (
    <Button
      {...buttonProps}
      label="Did not reach out"
      onPress={() => finishUrge('resisted')}
    />
  );
  const reachedOutButton = (
    <Button
      {...buttonProps}
      variant="outline"
      label="Reached out"
      onPress={finishReachedOut}
    />
  );
  return (
    <>
      <PanelScreen
        scrollKey={urge.urgeType ?? 'none'}
        header={<ReasonHeader reasonRef={reasonRef} onHelp={openHelplines} />}
        footer={
          hasActed || urge.urgeType !== null ? (
            <ButtonRow>
              {reachedOutButton}
              {resistedButton}
            </ButtonRow>
          ) : (
            <Button
              icon={Wind}
              label="Breathe with me first"
              onPress={startBreathing}
            />
          )
        }
      >
        {urge.urgeType === null ? (
          <UrgeTypeGrid
            onChoose={urge.chooseType}
            onBreathe={hasActed ? startBreathing : undefined}
          />
        ) : (
          <>
            <NextStepCard
              urgeType={urge.urgeType}
              isDone={urge.isStepDone}
              onToggle={urge.toggleStep}
              onChangeType={() => urge.chooseType(null)}
            />
            <UrgeOptions onUse={urge.recordAction} />
            <RulesCard />
            <TriggerPlansCard />
          </>
        )}
      </PanelScreen>
      <Dialog
        isOpen={blockedExit !== undefined}
        title="How did it go?"
        message="Your answer goes in your urge history. It never resets your count by itself."
        onClose={() => setBlockedExit(undefined)}
      >
        <Stack gap="sm">
          {resistedButton}
          {reachedOutButton}
        </Stack>
        <Button
          variant="text"
          label="Skip"
          onPress={() => blockedExit && navigation.dispatch(blockedExit)}
        />
      </Dialog>
      <ContactSheet
        isOpen={savedOutcome === 'reachedOut'}
        onClose={closeContactSheet}
      />
    </>
  );
}
