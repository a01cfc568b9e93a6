import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Button } from '../Button';
import { Dialog } from './Dialog';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation>(() => {
  throw new Error('useConfirmation requires a ConfirmationProvider');
});

export function ConfirmationProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<
    ConfirmationOptions & { resolve(isConfirmed: boolean): void }
  >();
  const [isOpen, setIsOpen] = useState(false);

  const requestConfirmation = useCallback<RequestConfirmation>(
    options =>
      new Promise(resolve => {
        setRequest(replacedRequest => {
          replacedRequest?.resolve(false);
          return { ...options, resolve };
        });
        setIsOpen(true);
      }),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    setIsOpen(false);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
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

/** Returns a function that asks a question in a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  return useContext(ConfirmationContext);
}
