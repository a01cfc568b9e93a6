import type { ReactElement } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- The one wrapper of Text.
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import {
  fonts,
  textVariants,
  type FontWeightName,
  type TextVariant,
} from '../theme/typography';

export interface ThemedTextProps extends TextProps {
  /** Size, line height and default weight. */
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeightName;
  align?: TextStyle['textAlign'];
}

/** All text in the app. It can shrink and wrap inside a row. */
export function ThemedText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const { colors } = useTheme();
  const {
    fontSize,
    lineHeight,
    maxScale,
    weight: defaultWeight,
  } = textVariants[variant];
  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: fonts[weight ?? defaultWeight],
    fontSize,
    lineHeight,
    textAlign: align,
    flexShrink: 1,
  };
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
