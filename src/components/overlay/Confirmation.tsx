import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Button } from '../Button';
import { useScreenFocus } from '../hooks/useScreenFocus';
import { Dialog } from './Dialog';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

interface ConfirmationRequest extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

/** Opens the dialog for `request`, and returns a function that cancels it if it is still open. */
type OpenRequest = (request: ConfirmationRequest) => () => void;

const ConfirmationContext = createContext<OpenRequest>(() => {
  throw new Error('useConfirmation requires a ConfirmationProvider');
});

export function ConfirmationProvider({
  children,
}: PropsWithChildren): ReactElement {
  // The request outlasts `isOpen`, so that its text stays during the closing transition.
  const [request, setRequest] = useState<ConfirmationRequest>();
  const [isOpen, setIsOpen] = useState(false);
  const pendingRequestRef = useRef<ConfirmationRequest>(null);

  const closeDialog = useCallback((isConfirmed: boolean) => {
    pendingRequestRef.current?.resolve(isConfirmed);
    pendingRequestRef.current = null;
    setIsOpen(false);
  }, []);

  const openRequest = useCallback<OpenRequest>(
    nextRequest => {
      pendingRequestRef.current?.resolve(false);
      pendingRequestRef.current = nextRequest;
      setRequest(nextRequest);
      setIsOpen(true);
      return () => {
        if (pendingRequestRef.current === nextRequest) {
          closeDialog(false);
        }
      };
    },
    [closeDialog],
  );

  return (
    <ConfirmationContext value={openRequest}>
      {children}
      {request && (
        <Dialog
          isOpen={isOpen}
          title={request.title}
          message={request.message}
          onClose={() => closeDialog(false)}
        >
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => closeDialog(true)}
          />
          <Button
            variant="text"
            label={request.cancelLabel ?? 'Cancel'}
            onPress={() => closeDialog(false)}
          />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}

/**
 * Returns a function that asks a question in a dialog and resolves to whether the user confirmed.
 * It resolves to false if the calling component unmounts or its screen loses focus first.
 */
export function useConfirmation(): RequestConfirmation {
  const openRequest = useContext(ConfirmationContext);
  const { subscribe } = useScreenFocus();
  const cancelRef = useRef<() => void>(null);

  useEffect(() => {
    const cancelRequest = (): void => cancelRef.current?.();
    const unsubscribe = subscribe(cancelRequest);
    return () => {
      unsubscribe();
      cancelRequest();
    };
  }, [subscribe]);

  return useCallback(
    options =>
      new Promise(resolve => {
        cancelRef.current = openRequest({ ...options, resolve });
      }),
    [openRequest],
  );
}
