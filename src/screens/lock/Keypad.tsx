import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Grid } from '../../components/Grid';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../theme/spacing';

interface KeypadProps {
  isDisabled: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
}

/** Below this window height the keys shrink, so that the keypad fits without scrolling. */
const COMPACT_WINDOW_HEIGHT = 720;

export function Keypad({
  isDisabled,
  onDigit,
  onDelete,
}: KeypadProps): ReactElement {
  const isCompact = useSafeAreaFrame().height < COMPACT_WINDOW_HEIGHT;
  const keyProps = { disabled: isDisabled, $height: isCompact ? 48 : 68 };

  function renderDigitKey(digit: string): ReactElement {
    return (
      <DigitKey key={digit} {...keyProps} onPress={() => onDigit(digit)}>
        <ThemedText variant="title" weight="medium" color="onScene">
          {digit}
        </ThemedText>
      </DigitKey>
    );
  }

  return (
    <Container>
      <Grid
        columnCount={3}
        largeTextColumnCount={3}
        gap={isCompact ? 'sm' : 'md'}
      >
        {[...'123456789'].map(renderDigitKey)}
        <View />
        {renderDigitKey('0')}
        <Key aria-label="Delete last digit" {...keyProps} onPress={onDelete}>
          <Icon icon={Delete} color="onScene" size={26} />
        </Key>
      </Grid>
    </Container>
  );
}

const Container = styled.View`
  align-self: center;
  width: 100%;
  max-width: 326px;
`;

const Key = styled(Touchable)<{ $height: number }>`
  align-items: center;
  justify-content: center;
  height: ${({ $height }) => $height}px;
  border-radius: ${radii.round}px;
`;

const DigitKey = styled(Key)`
  background-color: ${({ theme }) => theme.colors.sceneControl};
`;
