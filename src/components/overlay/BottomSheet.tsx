import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../../theme/spacing';
import { ContentColumn } from '../screen/ContentColumn';
import { FormScrollView } from '../screen/FormScrollView';
import { useReduceMotion } from '../SystemSettings';
import { ModalLayer } from './ModalLayer';
import { ModalTitle } from './ModalTitle';

interface BottomSheetProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
}

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

/** Its child is a SheetContent. It mounts on opening, so keep form state in a component inside the sheet. */
export function BottomSheet({
  isOpen,
  ...panelProps
}: PropsWithChildren<BottomSheetProps>): ReactElement {
  return (
    <ModalLayer
      isOpen={isOpen}
      onClose={panelProps.onClose}
      justify="flex-end"
      renderContent={visibility => (
        <SheetPanel visibility={visibility} {...panelProps} />
      )}
    />
  );
}

type SheetPanelProps = PropsWithChildren<
  Omit<BottomSheetProps, 'isOpen'> & { visibility: Animated.Value }
>;

function SheetPanel({
  visibility,
  title,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isReduceMotionEnabled = useReduceMotion();
  const [dragOffset] = useState(() => new Animated.Value(0));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) =>
      dragOffset.setValue(Math.max(0, translationY)),
    )
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        onClose();
      }
      Animated.spring(dragOffset, {
        toValue: 0,
        bounciness: 0,
        useNativeDriver: true,
      }).start();
    });

  const slideOffset = visibility.interpolate({
    inputRange: [0, 1],
    outputRange: [isReduceMotionEnabled ? 0 : height, 0],
  });
  const animatedStyle = {
    paddingBottom: insets.bottom,
    opacity: isReduceMotionEnabled ? visibility : 1,
    transform: [{ translateY: Animated.add(slideOffset, dragOffset) }],
  };
  return (
    <Panel role="dialog" aria-modal aria-label={title} style={animatedStyle}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Handle />
          <ContentColumn>
            <ModalTitle title={title} />
          </ContentColumn>
        </View>
      </GestureDetector>
      {children}
    </Panel>
  );
}

/** The scrolling body of a BottomSheet, above a `footer` that stays in view. */
export function SheetContent({
  footer,
  children,
}: PropsWithChildren<{ footer: ReactElement }>): ReactElement {
  return (
    <>
      <FormScrollView alwaysBounceVertical={false}>
        <Section gap="lg">{children}</Section>
      </FormScrollView>
      <Section gap="xs">{footer}</Section>
    </>
  );
}

const Panel = styled(Animated.View)`
  flex-shrink: 1;
  align-self: center;
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  border-top-left-radius: ${radii.panel}px;
  border-top-right-radius: ${radii.panel}px;
  border-width: 1px;
  border-bottom-width: 0;
  border-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Handle = styled.View`
  align-self: center;
  width: 40px;
  height: 5px;
  margin: 10px 0 ${spacing.xl}px;
  border-radius: 3px;
  opacity: 0.5;
  background-color: ${({ theme }) => theme.colors.inputBorder};
`;

const Section = styled(ContentColumn)`
  padding-top: ${spacing.sm}px;
  padding-bottom: ${spacing.sm}px;
`;
