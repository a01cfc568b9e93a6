import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { useTheme } from 'styled-components/native';
import { spacing } from '../theme/spacing';
import { Card } from './Card';
import { useIsLargeText } from './hooks/useIsLargeText';
import { IconCircle } from './Icon';
import { ContentColumn } from './screen/ContentColumn';
import { ThemedText } from './ThemedText';

type ToastType = 'success' | 'error';

const VISIBILITY_TIME_MS: Record<ToastType, number> = {
  success: 2500,
  error: 5000,
};

/** Shows and announces `message`. Toasts are drawn above the lock, so it must hold no user text. */
export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: VISIBILITY_TIME_MS[type],
  });
  AccessibilityInfo.announceForAccessibility(message);
}

const cardStyle: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  paddingVertical: spacing.sm,
  boxShadow: '0 6px 20px rgba(8, 9, 26, 0.22)',
};

function ToastCard({
  type,
  text1,
  isVisible,
  hide,
}: ToastConfigParams<unknown>): ReactElement | null {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  if (text1 === undefined) {
    return null;
  }
  const isError = type === 'error';
  return (
    <ContentColumn aria-hidden={!isVisible}>
      {/* The toast covers the top bar, so a tap dismisses it. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => hide()}>
        <Card gap="md" style={[cardStyle, { borderColor: colors.divider }]}>
          {!isLargeText && (
            <IconCircle
              icon={isError ? CircleAlert : CircleCheck}
              tone={isError ? 'danger' : 'success'}
              size="small"
            />
          )}
          <ThemedText variant="smallLabel">{text1}</ThemedText>
        </Card>
      </Pressable>
    </ContentColumn>
  );
}

function renderToast(params: ToastConfigParams<unknown>): ReactElement {
  return <ToastCard {...params} />;
}

const toastConfig: ToastConfig = { success: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={toastConfig}
      topOffset={useSafeAreaInsets().top + spacing.sm}
    />
  );
}
