import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import type { NightCheck } from '../../domain/records';
import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/spacing';

export type NightStatus = 'kept' | 'notKept' | 'open' | 'unchecked';

export const NIGHT_STATUS_LABELS: Record<NightStatus, string> = {
  kept: 'Kept my distance',
  notKept: 'Not this time',
  open: 'Still open',
  unchecked: 'No check',
};

export function getNightStatus(
  nightCheck: NightCheck | undefined,
  isOpen: boolean,
): NightStatus {
  if (nightCheck === undefined) {
    return isOpen ? 'open' : 'unchecked';
  }
  return nightCheck.keptDistance ? 'kept' : 'notKept';
}

interface MarkColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const STATUS_COLORS: Record<NightStatus, MarkColors> = {
  kept: { content: 'success', fill: 'successContainer' },
  notKept: { content: 'primaryText', fill: 'primaryContainer' },
  open: { content: 'primaryText', border: 'primary' },
  unchecked: { content: 'secondaryText' },
};
const SELECTED_COLORS: MarkColors = { content: 'onPrimary', fill: 'primary' };

interface NightMarkProps {
  status: NightStatus;
  size: number;
  label?: string;
  /** Replaces the label. */
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Outlines an unchecked night. */
  hasOutline?: boolean;
}

/** One night in the week strip or the calendar. "No" has square corners, so color is not the only signal. */
export function NightMark({
  status,
  size,
  label,
  icon,
  isSelected = false,
  hasOutline = false,
}: NightMarkProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill, border } = isSelected
    ? SELECTED_COLORS
    : STATUS_COLORS[status];
  const style: ViewStyle = {
    width: size,
    maxWidth: '96%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: status === 'notKept' ? size / 4 : radii.round,
    borderWidth: border || (hasOutline && !fill) ? 1.5 : 0,
    borderStyle: status === 'open' ? 'dashed' : 'solid',
    borderColor: colors[border ?? 'divider'],
    backgroundColor: fill && colors[fill],
  };
  return (
    <View style={style}>
      {icon ? (
        <Icon icon={icon} color={content} size={16} />
      ) : (
        <ThemedText
          variant="cell"
          weight={status === 'unchecked' ? 'regular' : 'medium'}
          color={content}
        >
          {label}
        </ThemedText>
      )}
    </View>
  );
}
