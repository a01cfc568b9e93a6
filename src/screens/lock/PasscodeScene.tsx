import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { useAccessibilityFocus } from '../../components/hooks/useAccessibilityFocus';
import { SceneScreen } from '../../components/screen/SceneScreen';
import { ThemedText } from '../../components/ThemedText';
import { textVariants } from '../../theme/typography';

export interface PasscodeSceneProps {
  title: string;
  message?: string;
  /** Shown between the title and the message. */
  indicator?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

/** The layout of every passcode step. The children stand on the front hill. */
export function PasscodeScene({
  title,
  message,
  indicator,
  children,
  ...screenProps
}: PropsWithChildren<PasscodeSceneProps>): ReactElement {
  const titleRef = useAccessibilityFocus(title);
  return (
    <SceneScreen
      {...screenProps}
      sunRise={0.2}
      skyContent={
        <>
          <View ref={titleRef} accessible role="heading">
            <ThemedText variant="subtitle" color="onScene" align="center">
              {title}
            </ThemedText>
          </View>
          {indicator}
          <Message color="onScene" align="center">
            {message}
          </Message>
        </>
      }
    >
      {children}
    </SceneScreen>
  );
}

/** Reserves one line, so that nothing moves when a message appears. */
const Message = styled(ThemedText)`
  min-height: ${textVariants.body.lineHeight}px;
`;
