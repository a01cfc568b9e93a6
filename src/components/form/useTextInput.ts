import { useContext, useRef, useState, type RefObject } from 'react';
import type { TextInputProps, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { textVariants } from '../../theme/typography';
import { FocusedFieldContext } from '../screen/FormScrollView';

interface TextInputState {
  /** For the view that stays above the keyboard while the input has focus. */
  containerRef: RefObject<View | null>;
  isFocused: boolean;
  baseInputProps: TextInputProps;
}

/** What every text input shares: theme colors, the opt-out from autofill, and focus tracking. */
export function useTextInput({
  onFocus,
  onBlur,
}: Pick<TextInputProps, 'onFocus' | 'onBlur'> = {}): TextInputState {
  const { colors, mode } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  return {
    containerRef,
    isFocused,
    baseInputProps: {
      maxFontSizeMultiplier: textVariants.reading.maxScale,
      placeholderTextColor: colors.secondaryText,
      cursorColor: colors.primary,
      keyboardAppearance: mode,
      autoComplete: 'off',
      importantForAutofill: 'no',
      onFocus(event) {
        setIsFocused(true);
        setFocusedField(containerRef.current);
        onFocus?.(event);
      },
      onBlur(event) {
        setIsFocused(false);
        setFocusedField(null);
        onBlur?.(event);
      },
    },
  };
}
