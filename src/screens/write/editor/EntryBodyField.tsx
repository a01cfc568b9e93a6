import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import {
  fieldBoxStyle,
  FieldLabel,
  type FieldBoxProps,
} from '../../../components/form/FieldParts';
import { useTextInput } from '../../../components/form/useTextInput';
import { Stack } from '../../../components/Stack';
import { ENTRY_BODY_LIMIT } from '../../../domain/writing';
import { spacing } from '../../../theme/spacing';
import { fonts, textVariants } from '../../../theme/typography';
import { TextStatus } from '../TextStatus';

interface EntryBodyFieldProps
  extends Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onChangeText'> {
  label: string;
  isLabelHidden?: boolean;
  value: string;
  error?: string;
  ref?: Ref<TextInput>;
}

const { fontSize, lineHeight } = textVariants.reading;

/**
 * A multiline field that fills the screen's free height. Its text never sizes it, so it shrinks
 * with the keyboard and the platform keeps the caret in view.
 */
export function EntryBodyField({
  label,
  isLabelHidden = false,
  value,
  error,
  ...inputProps
}: EntryBodyFieldProps): ReactElement {
  const { colors } = useTheme();
  const { containerRef, isFocused, baseInputProps } = useTextInput();

  return (
    <Stack
      ref={containerRef}
      collapsable={false}
      gap="sm"
      style={styles.container}
    >
      {!isLabelHidden && <FieldLabel label={label} />}
      <Box $isFocused={isFocused} $hasError={error !== undefined}>
        <TextInput
          multiline
          aria-label={label}
          value={value}
          style={[styles.input, { color: colors.text, fontSize, lineHeight }]}
          {...baseInputProps}
          {...inputProps}
        />
      </Box>
      <TextStatus
        text={value}
        characterLimit={ENTRY_BODY_LIMIT}
        error={error}
      />
    </Stack>
  );
}

const Box = styled.View<FieldBoxProps>`
  ${fieldBoxStyle}
  flex-grow: 1;
  min-height: ${5 * lineHeight}px;
  padding: 0;
`;

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontFamily: fonts.regular,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
