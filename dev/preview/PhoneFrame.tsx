import {
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const MIN_FRAMED_WIDTH = 860;
const FRAMED_SIZE = { width: 390, height: 844 };
const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

interface PhoneFrameProps {
  panel: ReactNode;
  /** Applies a phone's safe area in a narrow window too. */
  hasInsets: boolean;
}

/** Shows the app in a phone frame beside `panel` in a wide window, and alone in a narrow one. */
export function PhoneFrame({
  panel,
  hasInsets,
  children,
}: PropsWithChildren<PhoneFrameProps>): ReactElement {
  const width = useSyncExternalStore(
    subscribeToResize,
    () => window.innerWidth,
  );
  const height = useSyncExternalStore(
    subscribeToResize,
    () => window.innerHeight,
  );
  const isFramed = width >= MIN_FRAMED_WIDTH;
  const frame = useMemo(
    () => ({ x: 0, y: 0, ...(isFramed ? FRAMED_SIZE : { width, height }) }),
    [isFramed, width, height],
  );
  return (
    <>
      <main className={isFramed ? 'phone framed' : 'phone'}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext
            value={isFramed || hasInsets ? PHONE_INSETS : NO_INSETS}
          >
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </main>
      {isFramed && panel}
    </>
  );
}
