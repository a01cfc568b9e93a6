import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { Touchable, type PressHandler } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/spacing';

/** The way to the helplines from an illustrated header. `onPress` replaces the navigation. */
export function HelpButton({
  onPress,
}: {
  onPress?: PressHandler;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Pill
      accessibilityHint="Opens helplines"
      onPress={onPress ?? (() => navigation.navigate('Helplines'))}
    >
      <Icon icon={LifeBuoy} color="onScene" size={18} />
      <ThemedText variant="cell" color="onScene">
        Help
      </ThemedText>
    </Pill>
  );
}

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 ${spacing.lg}px 0 14px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.sceneControl};
`;
