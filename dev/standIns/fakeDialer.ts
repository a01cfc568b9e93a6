import type { Dialer } from '../../src/services/Dialer';

export interface FakeDialer extends Dialer {
  /** `failing` reports that it can call, then rejects. */
  ability: 'available' | 'unavailable' | 'failing';
  calledNumbers: string[];
  sentTexts: { phoneNumber: string; body: string | null }[];
}

export function createFakeDialer(): FakeDialer {
  function assertAvailable(): void {
    if (dialer.ability !== 'available') {
      throw new Error(`The dialer's ability is "${dialer.ability}"`);
    }
  }

  const dialer: FakeDialer = {
    ability: 'available',
    calledNumbers: [],
    sentTexts: [],
    canCall: async () => dialer.ability !== 'unavailable',
    async call(phoneNumber) {
      assertAvailable();
      dialer.calledNumbers.push(phoneNumber);
    },
    async text(phoneNumber, body) {
      assertAvailable();
      dialer.sentTexts.push({ phoneNumber, body });
    },
  };
  return dialer;
}
