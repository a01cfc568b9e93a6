import { showToast } from '../components/Toast';
import { getDialString } from '../domain/dialString';
import { useServices } from '../services/Services';

/** Each `phoneNumber` is in ASCII, with any grouping. A failure shows a toast, so offer copyNumber beside the others. */
interface PhoneActions {
  /** Resolves to whether the dialer opened. */
  callNumber(phoneNumber: string): Promise<boolean>;
  /** Resolves to whether the messaging app opened. */
  textNumber(phoneNumber: string, body: string | null): Promise<boolean>;
  copyNumber(phoneNumber: string): void;
}

async function reportFailure(
  operation: Promise<void>,
  appName: string,
): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch {
    showToast(
      `We couldn't open ${appName}. Copy the number, or use another phone.`,
      'error',
    );
    return false;
  }
}

export function usePhoneActions(): PhoneActions {
  const { clipboard, dialer } = useServices();
  return {
    callNumber: phoneNumber =>
      reportFailure(dialer.call(getDialString(phoneNumber)), 'the dialer'),
    textNumber: (phoneNumber, body) =>
      reportFailure(
        dialer.text(getDialString(phoneNumber), body),
        'your messages',
      ),
    copyNumber(phoneNumber) {
      clipboard.copyText(phoneNumber);
      showToast('Number copied');
    },
  };
}
