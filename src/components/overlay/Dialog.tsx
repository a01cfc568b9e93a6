import type { PropsWithChildren, ReactElement } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { radii, spacing } from '../../theme/spacing';
import { FormScrollView } from '../screen/FormScrollView';
import { Stack } from '../Stack';
import { ThemedText } from '../ThemedText';
import { ModalLayer } from './ModalLayer';
import { ModalTitle } from './ModalTitle';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  onClose(): void;
}

/** A centered question. Its children are the buttons. */
export function Dialog({
  isOpen,
  title,
  message,
  onClose,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer
      isOpen={isOpen}
      onClose={onClose}
      justify="center"
      renderContent={visibility => (
        <Panel
          role="dialog"
          aria-modal
          aria-label={title}
          style={{
            opacity: visibility,
            marginBottom: insets.bottom + spacing.md,
          }}
        >
          <FormScrollView alwaysBounceVertical={false}>
            <Content gap="xl">
              <Stack gap="sm">
                <ModalTitle title={title} />
                <ThemedText color="secondaryText">{message}</ThemedText>
              </Stack>
              <Stack gap="sm">{children}</Stack>
            </Content>
          </FormScrollView>
        </Panel>
      )}
    />
  );
}

const Panel = styled(Animated.View)`
  flex-shrink: 1;
  align-self: center;
  width: 88%;
  max-width: 420px;
  border-radius: ${radii.panel - spacing.sm}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Content = styled(Stack)`
  padding: ${spacing.xxl}px ${spacing.xxl}px ${spacing.md}px;
`;
