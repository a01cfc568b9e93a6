import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useAccessibilityFocus } from '../../components/hooks/useAccessibilityFocus';
import { SceneScreen } from '../../components/screen/SceneScreen';
import { ThemedText } from '../../components/ThemedText';
import { useAppSelector } from '../../store/hooks';
import { selectResistedUrgeCount } from '../../store/selectors/urgeInsights';
import { formatCount } from '../../utils/formatCount';

/** The end of a saved urge. `hasResisted` is false only for contact before the count starts. */
export function UrgeClosing({
  hasResisted,
}: {
  hasResisted: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const resistedCount = useAppSelector(selectResistedUrgeCount);
  const titleRef = useAccessibilityFocus();
  return (
    <SceneScreen
      sunRise={hasResisted ? 1 : 0}
      skyContent={
        <>
          <View ref={titleRef} accessible role="heading">
            <ThemedText variant="title" color="onScene" align="center">
              {hasResisted ? 'You came through' : 'It happens'}
            </ThemedText>
          </View>
          <ThemedText variant="reading" color="onScene" align="center">
            {hasResisted
              ? `That makes ${formatCount(
                  resistedCount,
                  'urge',
                )} you did not act on.`
              : 'Your count has not started yet.\nNothing resets.'}
          </ThemedText>
        </>
      }
      footer={
        <Button
          variant="scenePrimary"
          label="Done"
          onPress={navigation.goBack}
        />
      }
    >
      <ThemedText variant="reading" color="onScene" align="center">
        {hasResisted
          ? 'The feeling may not be gone, and that is all right. If it comes back, Morrow is here.'
          : 'This urge is saved in your history. Go gently for the rest of the day.'}
      </ThemedText>
    </SceneScreen>
  );
}
