import { endsMessageGroup, getRemainingMessageCount } from './pretendChat';
import type { PretendMessage } from './records';

function createMessage(localTime: string): PretendMessage {
  return {
    id: localTime,
    body: 'Hello',
    createdAt: new Date(localTime).toISOString(),
  };
}

describe('getRemainingMessageCount', () => {
  it.each([
    [14, false, null],
    [15, false, 5],
    [20, false, 0],
    [25, false, 0],
    [20, true, null],
  ])(
    'for messageCount %d and isPro %s returns %s',
    (messageCount, isPro, expected) => {
      expect(getRemainingMessageCount(messageCount, isPro)).toBe(expected);
    },
  );
});

describe('endsMessageGroup', () => {
  it.each([
    ['2027-01-09T20:00', '2027-01-09T20:10', false],
    ['2027-01-09T20:00', '2027-01-09T20:11', true],
    ['2027-01-09T23:59', '2027-01-10T00:00', true],
  ])('for %s followed by %s returns %s', (time, nextTime, expected) => {
    expect(endsMessageGroup(createMessage(time), createMessage(nextTime))).toBe(
      expected,
    );
  });
});
