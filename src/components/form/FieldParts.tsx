import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useContext, useRef, type ReactElement } from 'react';
import type { View } from 'react-native';
import { css } from 'styled-components/native';
import { CONTROL_HEIGHT, radii, spacing } from '../../theme/spacing';
import { formatInteger } from '../../utils/formatCount';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from '../Icon';
import { RevealViewContext } from '../screen/FormScrollView';
import { Inline } from '../Stack';
import { ThemedText } from '../ThemedText';

export function FieldLabel({
  label,
  isOptional = false,
}: {
  label: string;
  isOptional?: boolean;
}): ReactElement {
  return (
    <Inline wraps gap="sm" align="baseline">
      <ThemedText variant="label">{label}</ThemedText>
      {isOptional && (
        <ThemedText variant="caption" color="secondaryText">
          Optional
        </ThemedText>
      )}
    </Inline>
  );
}

/** Shows, announces and scrolls to `error`, or shows `hint` while there is none. */
export function FieldMessage({
  error,
  hint,
}: {
  error?: string;
  hint?: string;
}): ReactElement | null {
  const revealView = useContext(RevealViewContext);
  const errorRef = useRef<View>(null);
  useAnnouncement(error);
  if (error !== undefined) {
    return (
      <Inline
        ref={errorRef}
        gap="sm"
        onLayout={() => revealView(errorRef.current)}
      >
        <Icon icon={CircleAlert} color="danger" size={16} />
        <ThemedText variant="caption" color="danger">
          {error}
        </ThemedText>
      </Inline>
    );
  }
  return hint === undefined ? null : (
    <ThemedText variant="caption" color="secondaryText">
      {hint}
    </ThemedText>
  );
}

export function CharacterCount({
  count,
  limit,
}: {
  count: number;
  limit: number;
}): ReactElement {
  return (
    <ThemedText
      variant="cell"
      weight="regular"
      color={count > limit ? 'danger' : 'secondaryText'}
    >
      {formatInteger(count)} / {formatInteger(limit)}
    </ThemedText>
  );
}

export interface FieldBoxProps {
  $isFocused: boolean;
  $hasError: boolean;
}

export const fieldBoxStyle = css<FieldBoxProps>`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${CONTROL_HEIGHT}px;
  padding: 0 ${spacing.lg}px;
  border-radius: ${radii.card}px;
  border-width: 1.5px;
  border-color: ${({ theme: { colors }, $isFocused, $hasError }) =>
    ($hasError && colors.danger) ||
    ($isFocused && colors.primary) ||
    colors.inputBorder};
  background-color: ${({ theme }) => theme.colors.surface};
`;
