import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../theme/spacing';
import { useIsLargeText } from './hooks/useIsLargeText';
import { Icon, IconCircle } from './Icon';
import { Stack } from './Stack';
import { ThemedText } from './ThemedText';
import { Touchable, type PressHandler, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  title: string;
  subtitle?: string;
  /** Omitted at large text sizes to leave the width to the text. */
  icon?: LucideIcon;
  iconSize?: 'small' | 'regular';
  tone?: Tone;
  /** A short current value, shown before the chevron. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Makes the row a control with a chevron. */
  onPress?: PressHandler;
}

/** An icon, a title and a subtitle, for use in a Card or a RowGroup. */
export function Row({
  title,
  subtitle,
  icon,
  iconSize,
  tone,
  value,
  trailing,
  onPress,
  style,
  ...props
}: RowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <ThemedText
      variant="caption"
      color="secondaryText"
      numberOfLines={isLargeText ? undefined : 1}
      style={!isLargeText && styles.value}
    >
      {value}
    </ThemedText>
  );
  const content = (
    <>
      {icon && !isLargeText && (
        <IconCircle icon={icon} tone={tone} size={iconSize} />
      )}
      <Stack isFlexible>
        <ThemedText
          variant="label"
          color={tone === 'danger' ? 'danger' : 'text'}
        >
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="caption" color="secondaryText">
            {subtitle}
          </ThemedText>
        )}
        {isLargeText && valueText}
      </Stack>
      {!isLargeText && valueText}
      {trailing ??
        (onPress && <Icon icon={ChevronRight} color="secondaryText" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  value: { maxWidth: '36%' },
});
