declare global {
  /** Sets the IANA time zone of the process. Each test starts in UTC. */
  function setTimeZone(timeZone: string): void;
}

/** A Sunday evening. Each test starts at this time, on fake timers. */
const DEFAULT_NOW = new Date('2027-01-10T20:00:00Z');

beforeEach(() => {
  setTimeZone('UTC');
  jest.useFakeTimers({ now: DEFAULT_NOW });
});

export {};
