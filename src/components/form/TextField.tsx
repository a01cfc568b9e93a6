import type { LucideIcon } from 'lucide-react-native';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { countCharacters } from '../../domain/text';
import { getLengthError } from '../../domain/validation';
import { spacing } from '../../theme/spacing';
import { fonts, textVariants } from '../../theme/typography';
import { Icon } from '../Icon';
import { ViewportHeightContext } from '../screen/FormScrollView';
import { Inline, Stack } from '../Stack';
import { useSystemFontScale } from '../SystemSettings';
import {
  CharacterCount,
  fieldBoxStyle,
  FieldLabel,
  FieldMessage,
  type FieldBoxProps,
} from './FieldParts';
import { useTextInput } from './useTextInput';

export interface TextFieldProps
  extends Omit<TextInputProps, 'maxLength' | 'multiline' | 'style'> {
  label: string;
  value: string;
  /** Leaves `label` to screen readers, where a heading or a placeholder already names the field. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  error?: string;
  hint?: string;
  /** Text over this limit is kept, with a message. */
  characterLimit?: number;
  /** Shows the character count only near `characterLimit`. */
  isCountQuiet?: boolean;
  /** Makes the field multiline, at least this many lines high. */
  lineCount?: number;
  /** The height, in lines, from which a multiline field scrolls. */
  maxLineCount?: number;
  icon?: LucideIcon;
  /** A control at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const { fontSize, lineHeight, maxScale } = textVariants.reading;
const VERTICAL_PADDING = spacing.md;
const QUIET_COUNT_THRESHOLD = 0.8;
/** The part of the viewport that a multiline input leaves to its label. */
const LABEL_ALLOWANCE = 48;

function getHeight(lineCount: number, fontScale: number): number {
  return (
    lineCount * lineHeight * Math.min(fontScale, maxScale) +
    2 * VERTICAL_PADDING
  );
}

export function TextField({
  label,
  value,
  isLabelHidden = false,
  isOptional,
  error,
  hint,
  characterLimit,
  isCountQuiet = false,
  lineCount,
  maxLineCount = 10,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const fontScale = useSystemFontScale();
  const viewportHeight = useContext(ViewportHeightContext);
  const { containerRef, isFocused, baseInputProps } = useTextInput({
    onFocus,
    onBlur,
  });
  const characterCount = countCharacters(value);
  const isOverLimit =
    characterLimit !== undefined && characterCount > characterLimit;
  const shownError = isOverLimit
    ? getLengthError(value, characterLimit)
    : error;
  const isCountShown =
    characterLimit !== undefined &&
    (!isCountQuiet || characterCount >= characterLimit * QUIET_COUNT_THRESHOLD);

  // An input that fits the viewport scrolls its own text, so the caret stays above the keyboard.
  const maxHeight = Math.min(
    getHeight(maxLineCount, fontScale),
    Math.max(viewportHeight - LABEL_ALLOWANCE, getHeight(2, fontScale)),
  );
  const inputStyle: TextStyle = {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
    // iOS clips a single-line input that has a line height.
    ...(lineCount !== undefined && {
      lineHeight,
      minHeight: Math.min(getHeight(lineCount, 1), maxHeight),
      maxHeight,
      textAlignVertical: 'top',
    }),
  };

  return (
    <Stack ref={containerRef} collapsable={false} gap="sm">
      {!isLabelHidden && <FieldLabel label={label} isOptional={isOptional} />}
      <Box $isFocused={isFocused} $hasError={shownError !== undefined}>
        {icon && <Icon icon={icon} color="secondaryText" />}
        <TextInput
          aria-label={label}
          value={value}
          multiline={lineCount !== undefined}
          style={inputStyle}
          underlineColorAndroid="transparent"
          {...baseInputProps}
          {...inputProps}
        />
        {trailing && <Trailing>{trailing}</Trailing>}
      </Box>
      {(isCountShown || shownError !== undefined || hint !== undefined) && (
        <Inline gap="md" align="flex-start">
          <Stack isFlexible>
            <FieldMessage error={shownError} hint={hint} />
          </Stack>
          {isCountShown && (
            <CharacterCount count={characterCount} limit={characterLimit} />
          )}
        </Inline>
      )}
    </Stack>
  );
}

const Box = styled.View<FieldBoxProps>`
  ${fieldBoxStyle}
`;

const Trailing = styled.View`
  margin: 0 -${spacing.md}px 0 -${spacing.sm}px;
`;
