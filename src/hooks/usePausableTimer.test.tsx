import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { createTestServices } from '../../test/createTestServices';
import { ServicesContext } from '../services/Services';
import { usePausableTimer } from './usePausableTimer';

function renderTimer(startsOnMount = true) {
  const services = createTestServices();
  const { result } = renderHook(
    () => usePausableTimer({ durationSeconds: 60, startsOnMount }),
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <ServicesContext value={services}>{children}</ServicesContext>
      ),
    },
  );
  return { timer: result, lifecycle: services.lifecycle };
}

function advanceSeconds(seconds: number): void {
  act(() => jest.advanceTimersByTime(seconds * 1000));
}

describe('usePausableTimer', () => {
  it('stays idle until it is started', () => {
    const { timer } = renderTimer(false);

    advanceSeconds(5);

    expect(timer.current).toMatchObject({ status: 'idle', elapsedSeconds: 0 });
  });

  it('reads the clock rather than counting ticks', () => {
    const { timer } = renderTimer();

    jest.setSystemTime(Date.now() + 20_000);
    advanceSeconds(1);

    expect(timer.current.elapsedSeconds).toBe(21);
  });

  it('excludes the time spent paused', () => {
    const { timer } = renderTimer();
    advanceSeconds(2.5);
    act(timer.current.pause);
    advanceSeconds(30);

    act(timer.current.start);
    advanceSeconds(0.5);

    expect(timer.current.elapsedSeconds).toBe(3);
  });

  it('stays paused after a return from the background', () => {
    const { timer, lifecycle } = renderTimer();
    advanceSeconds(2);

    act(() => lifecycle.setState('background'));
    advanceSeconds(30);
    act(() => lifecycle.setState('active'));

    expect(timer.current).toMatchObject({
      status: 'paused',
      elapsedSeconds: 2,
    });
  });

  it('finishes at durationSeconds', () => {
    const { timer } = renderTimer();

    advanceSeconds(90);

    expect(timer.current).toMatchObject({
      status: 'finished',
      elapsedSeconds: 60,
    });
  });

  it('restarts from zero after the finish', () => {
    const { timer } = renderTimer();
    advanceSeconds(60);

    act(timer.current.start);

    expect(timer.current).toMatchObject({
      status: 'running',
      elapsedSeconds: 0,
    });
  });

  it('returns to idle on reset', () => {
    const { timer } = renderTimer();
    advanceSeconds(5);

    act(timer.current.reset);

    expect(timer.current).toMatchObject({ status: 'idle', elapsedSeconds: 0 });
  });

  it('is never negative when the clock is set back', () => {
    const { timer } = renderTimer();

    jest.setSystemTime(Date.now() - 20_000);
    advanceSeconds(1);

    expect(timer.current.elapsedSeconds).toBe(0);
  });
});
