import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccessibilityFocus } from '../hooks/useAccessibilityFocus';
import { ThemedText } from '../ThemedText';

/** The heading of a sheet or a dialog, which takes screen reader focus when it appears. */
export function ModalTitle({ title }: { title: string }): ReactElement {
  return (
    <View ref={useAccessibilityFocus(title)} accessible role="heading">
      <ThemedText variant="subtitle">{title}</ThemedText>
    </View>
  );
}
