import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { TONES, type Tone } from '../theme/colors';
import { CONTROL_HEIGHT, radii, spacing } from '../theme/spacing';
import { useIsLargeText } from './hooks/useIsLargeText';
import { Icon } from './Icon';
import { AdaptiveInline, Stack } from './Stack';
import { ThemedText } from './ThemedText';
import { Touchable, type PressHandler } from './Touchable';

interface BannerProps {
  message: string;
  icon: LucideIcon;
  tone?: Tone;
  /** Makes the whole banner one control. */
  onPress?: PressHandler;
  /** Names the result of a press, in place of the chevron. */
  actionLabel?: string;
}

/** A tinted notice. */
export function Banner({
  message,
  icon,
  tone = 'primary',
  onPress,
  actionLabel,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONES[tone];
  const style: ViewStyle = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors[background],
  };
  const content = (
    <>
      {!isLargeText && <Icon icon={icon} color={foreground} />}
      <AdaptiveInline isFlexible gap="sm" justify="space-between">
        <ThemedText variant="smallLabel" weight="regular" color={foreground}>
          {message}
        </ThemedText>
        {actionLabel !== undefined && (
          <Stack>
            <ThemedText
              variant="smallLabel"
              weight="semibold"
              color={foreground}
            >
              {actionLabel}
            </ThemedText>
          </Stack>
        )}
      </AdaptiveInline>
      {onPress && actionLabel === undefined && (
        <Icon icon={ChevronRight} color={foreground} />
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}
