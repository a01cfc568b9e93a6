import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../Stack';

type SetOverlay = (id: string, content: ReactNode) => void;

const OverlayContext = createContext<SetOverlay>(() => {
  throw new Error('Portal requires an OverlayHost');
});

/** Draws Portal content above its children, and hides all but the top layer from screen readers. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(
    new Map(),
  );

  const setOverlay = useCallback<SetOverlay>((id, content) => {
    setOverlays(previous => {
      const next = new Map(previous);
      if (content === null) {
        next.delete(id);
      } else {
        next.set(id, content);
      }
      return next;
    });
  }, []);

  return (
    <OverlayContext value={setOverlay}>
      <Stack isFlexible collapsable={false} aria-hidden={overlays.size > 0}>
        {children}
      </Stack>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders its children in the OverlayHost, where they have no navigation context. */
export function Portal({ children }: PropsWithChildren): null {
  const setOverlay = useContext(OverlayContext);
  const id = useId();
  useLayoutEffect(() => setOverlay(id, children), [setOverlay, id, children]);
  useLayoutEffect(() => () => setOverlay(id, null), [setOverlay, id]);
  return null;
}
