/** `call` and `text` reject when the phone cannot open its dialer or messaging app. */
export interface Dialer {
  canCall(): Promise<boolean>;
  call(phoneNumber: string): Promise<void>;
  text(phoneNumber: string, body: string | null): Promise<void>;
}
