import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** If it returns a promise, presses are ignored until that settles, so a double tap saves once. */
export type PressHandler = () => unknown;

export interface TouchableProps
  extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, pressed and disabled feedback, and one press at a time. */
export function Touchable({
  onPress,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
