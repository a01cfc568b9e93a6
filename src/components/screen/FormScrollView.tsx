import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../../theme/spacing';

/** A field passes its container when it gains focus, and null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(
  () => undefined,
);

/** Scrolls down, once, until the given view is visible. */
export const RevealViewContext = createContext<(view: View | null) => void>(
  () => undefined,
);

/** The visible height of the enclosing FormScrollView, which the keyboard reduces. */
export const ViewportHeightContext = createContext(Infinity);

/** A ScrollView that keeps the focused field in view when the keyboard shrinks it or the field grows. */
export function FormScrollView({
  children,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  const revealView = useCallback((view: View | null) => {
    if (contentRef.current === null) {
      return;
    }
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offsetAtBottom =
        top + height + spacing.md - viewportRef.current.height;
      const offset = Math.min(offsetAtBottom, top);
      if (offset > viewportRef.current.offset) {
        scrollViewRef.current?.scrollTo({ y: offset });
      }
    });
  }, []);

  const revealField = useCallback(
    () => revealView(fieldRef.current),
    [revealView],
  );

  const setFocusedField = useCallback(
    (field: View | null) => {
      fieldRef.current = field;
      revealField();
    },
    [revealField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      scrollEventThrottle={100}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        const { height } = event.nativeEvent.layout;
        viewportRef.current.height = height;
        setViewportHeight(height);
        revealField();
      }}
      onContentSizeChange={revealField}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FocusedFieldContext value={setFocusedField}>
          <ViewportHeightContext value={viewportHeight}>
            <RevealViewContext value={revealView}>{children}</RevealViewContext>
          </ViewportHeightContext>
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
