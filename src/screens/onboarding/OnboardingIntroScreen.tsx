import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/Icon';
import { ContentColumn } from '../../components/screen/ContentColumn';
import { SceneScreen } from '../../components/screen/SceneScreen';
import { Inline, Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/spacing';
import { HelpButton } from '../common/HelpButton';
import { PhoneSafetySheet } from './PhoneSafetySheet';
import { ReadFailureNotice } from './ReadFailureNotice';

const PROMISES = [
  { icon: Smartphone, text: 'What you write stays on this phone' },
  { icon: UserRoundX, text: 'No account and no ads' },
  { icon: Waves, text: 'An urge never resets your count' },
];

export function OnboardingIntroScreen(): ReactElement {
  const navigation = useNavigation();
  const hasReadFailed = useAppSelector(
    state => state.startup.loadStatus === 'failed',
  );
  const [isSafetySheetOpen, setIsSafetySheetOpen] = useState(false);

  function openAppLock(): void {
    setIsSafetySheetOpen(false);
    navigation.navigate('AppLock');
  }

  function openFirstQuestion(): void {
    navigation.navigate('Setup', { screen: 'Question', params: { index: 0 } });
  }

  return (
    <SceneScreen
      sunRise={1.3}
      header={
        <HelpRow align="flex-end">
          <HelpButton />
        </HelpRow>
      }
      skyContent={
        <>
          <ThemedText role="heading" variant="display" color="onScene">
            Morrow
          </ThemedText>
          <ThemedText
            variant="heading"
            weight="regular"
            color="onScene"
            align="center"
          >
            {'Keep your distance,\none day at a time.'}
          </ThemedText>
        </>
      }
      footer={
        !hasReadFailed && (
          <Button
            variant="scenePrimary"
            label="Start my count"
            onPress={openFirstQuestion}
          />
        )
      }
    >
      {hasReadFailed ? (
        <ReadFailureNotice />
      ) : (
        PROMISES.map(({ icon, text }) => (
          <Inline key={text} gap="md">
            <IconCircle icon={icon} tone="scene" size="small" />
            <ThemedText color="onScene">{text}</ThemedText>
          </Inline>
        ))
      )}
      <Disclaimer>
        <ThemedText
          variant="tag"
          weight="regular"
          color="onScene"
          align="center"
        >
          Morrow is not a crisis line, a medical service, a diagnosis or legal
          advice. In danger? Call emergency services.
        </ThemedText>
        <Inline wraps justify="center">
          <TextLink
            label="See helplines"
            onPress={() => navigation.navigate('Helplines')}
          />
          <TextLink
            label="Could someone check this phone?"
            onPress={() => setIsSafetySheetOpen(true)}
          />
        </Inline>
      </Disclaimer>
      <PhoneSafetySheet
        isOpen={isSafetySheetOpen}
        onClose={() => setIsSafetySheetOpen(false)}
        onSetLock={hasReadFailed ? undefined : openAppLock}
      />
    </SceneScreen>
  );
}

function TextLink({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <LinkTarget onPress={onPress}>
      <LinkText variant="tag" color="onScene" align="center">
        {label}
      </LinkText>
    </LinkTarget>
  );
}

/** On a small phone the link to the helplines is below the fold, so this one is always in view. */
const HelpRow = styled(ContentColumn)`
  margin: ${spacing.sm}px 0 -${spacing.md}px;
`;

const Disclaimer = styled(Stack)`
  margin: ${spacing.sm}px 0 -${spacing.md}px;
`;

const LinkTarget = styled(Touchable)`
  flex-shrink: 1;
  justify-content: center;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 ${spacing.sm}px;
`;

const LinkText = styled(ThemedText)`
  text-decoration-line: underline;
`;
