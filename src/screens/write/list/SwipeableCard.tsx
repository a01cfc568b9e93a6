import Trash from 'lucide-react-native/icons/trash-2';
import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import styled, { useTheme } from 'styled-components/native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { radii, spacing } from '../../../theme/spacing';

interface SwipeableCardProps {
  onPress(): void;
  onDelete(): Promise<unknown>;
}

const ACTION_WIDTH = 88;
const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];
/** Longer than any drag, so a closed card leaves rightward swipes to the navigator's back gesture. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

/** A card that reveals Delete on a leftward swipe. Screen readers get Delete as a custom action. */
export function SwipeableCard({
  onPress,
  onDelete,
  children,
}: PropsWithChildren<SwipeableCardProps>): ReactElement {
  const { colors, cardShadow } = useTheme();
  const swipeableRef = useRef<Swipeable>(null);
  const [isOpen, setIsOpen] = useState(false);

  async function deleteCard(): Promise<void> {
    await onDelete();
    swipeableRef.current?.close();
  }

  function renderDeleteAction(): ReactElement {
    return (
      <DeleteButton aria-hidden={!isOpen} onPress={deleteCard}>
        {isOpen && (
          <>
            <Icon icon={Trash} color="onDanger" />
            <ThemedText variant="cell" color="onDanger">
              Delete
            </ThemedText>
          </>
        )}
      </DeleteButton>
    );
  }

  return (
    <View style={[styles.rounded, cardShadow]}>
      <Swipeable
        ref={swipeableRef}
        containerStyle={[
          styles.rounded,
          { backgroundColor: isOpen ? colors.danger : colors.surface },
        ]}
        overshootRight={false}
        dragOffsetFromLeftEdge={isOpen ? undefined : UNREACHABLE_DRAG_OFFSET}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={() => setIsOpen(true)}
        onSwipeableClose={() => setIsOpen(false)}
      >
        <Card
          gap="xs"
          accessibilityActions={DELETE_ACTIONS}
          onAccessibilityAction={onDelete}
          onPress={() => !isOpen && onPress()}
        >
          {children}
        </Card>
      </Swipeable>
    </View>
  );
}

const DeleteButton = styled(Touchable)`
  width: ${ACTION_WIDTH}px;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
`;

const styles = StyleSheet.create({ rounded: { borderRadius: radii.card } });
