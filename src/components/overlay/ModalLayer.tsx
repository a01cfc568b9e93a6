import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { spacing } from '../../theme/spacing';
import { useBackButton } from '../hooks/useBackButton';
import { useScreenFocus } from '../hooks/useScreenFocus';
import { Portal } from './OverlayHost';

interface ModalLayerProps {
  isOpen: boolean;
  /** Called for the scrim, Android Back and the screen reader's escape gesture. */
  onClose(): void;
  justify: 'center' | 'flex-end';
  /** `visibility` animates from 0 to 1 on opening and back on closing. */
  renderContent(visibility: Animated.Value): ReactNode;
}

const TRANSITION_DURATION_MS = 220;

/** The scrim and the transition that BottomSheet and Dialog share. It hides while its screen is not focused. */
export function ModalLayer({
  isOpen,
  onClose,
  justify,
  renderContent,
}: ModalLayerProps): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { subscribe, isFocused } = useScreenFocus();
  const isShown = useSyncExternalStore(subscribe, () => isOpen && isFocused());
  const [visibility] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(false);
  if (isShown && !isMounted) {
    setIsMounted(true);
  }
  useBackButton(onClose, isShown);

  useEffect(() => {
    if (!isMounted) {
      return undefined;
    }
    Keyboard.dismiss();
    const animation = Animated.timing(visibility, {
      toValue: isShown ? 1 : 0,
      duration: TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isShown) {
        setIsMounted(false);
      }
    });
    return animation.stop;
  }, [isShown, isMounted, visibility]);

  if (!isMounted) {
    return null;
  }
  const layerStyle: ViewStyle = {
    flex: 1,
    justifyContent: justify,
    paddingTop: insets.top + spacing.md,
    pointerEvents: isShown ? 'auto' : 'none',
  };
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={layerStyle}
        // A layout-only view is flattened away, together with its escape handler.
        collapsable={false}
        onAccessibilityEscape={onClose}
      >
        <Animated.View
          aria-hidden
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.scrim, opacity: visibility },
          ]}
        >
          <Pressable
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onClose}
          />
        </Animated.View>
        {renderContent(visibility)}
      </KeyboardAvoidingView>
    </Portal>
  );
}
