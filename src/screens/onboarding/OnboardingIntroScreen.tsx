import type { ReactElement } from 'react';
import { SceneScreen } from '../../components/screen/SceneScreen';
import { ThemedText } from '../../components/ThemedText';

export function OnboardingIntroScreen(): ReactElement {
  return (
    <SceneScreen
      skyContent={
        <ThemedText role="heading" variant="display" color="onScene">
          Morrow
        </ThemedText>
      }
    />
  );
}
