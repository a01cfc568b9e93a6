import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useContext,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { useScreenFocus } from '../hooks/useScreenFocus';
import { ContentColumn } from './ContentColumn';

interface ScreenFrameProps {
  background: ColorName;
  /** Whether the top of the screen is the illustration's sky. */
  hasSky: boolean;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}

function FocusedStatusBar({
  isLight,
}: {
  isLight: boolean;
}): ReactElement | null {
  const { subscribe, isFocused } = useScreenFocus();
  return useSyncExternalStore(subscribe, isFocused) ? (
    <StatusBar barStyle={isLight ? 'light-content' : 'dark-content'} />
  ) : null;
}

/** Owns the safe area, the status bar and keyboard avoidance. Content never scrolls under the status bar. */
export function ScreenFrame({
  background,
  hasSky,
  footer,
  children,
}: PropsWithChildren<ScreenFrameProps>): ReactElement {
  const { colors, mode } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const frameStyle: ViewStyle = {
    flex: 1,
    backgroundColor: colors[background],
  };
  const safeAreaStyle: ViewStyle = {
    flex: 1,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };
  return (
    // The keyboard covers the bottom inset, so the offset removes that padding while it is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={frameStyle}
    >
      <FocusedStatusBar isLight={hasSky || mode === 'dark'} />
      <View
        style={{
          height: insets.top,
          backgroundColor: colors[hasSky ? 'skyStart' : background],
        }}
      />
      <View style={safeAreaStyle}>
        {children}
        {footer && (
          <ContentColumn gap="sm" style={footerStyle}>
            {footer}
          </ContentColumn>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const footerStyle: ViewStyle = {
  paddingTop: spacing.sm,
  paddingBottom: spacing.md,
};
