import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../theme/spacing';
import { Stack, type StackProps } from '../Stack';

/** The screen margin and the tablet width limit; also a list's `contentContainerStyle`. */
export const { contentColumnStyle } = StyleSheet.create({
  contentColumnStyle: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
});

export function ContentColumn({
  style,
  ...stackProps
}: StackProps): ReactElement {
  return <Stack style={[contentColumnStyle, style]} {...stackProps} />;
}
