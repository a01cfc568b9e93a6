/**
 * Each `phoneNumber` is a result of getDialString. `call` and `text` only open the phone's
 * dialer or messaging app, and reject when they cannot.
 */
export interface Dialer {
  canCall(): Promise<boolean>;
  call(phoneNumber: string): Promise<void>;
  text(phoneNumber: string, body: string | null): Promise<void>;
}
