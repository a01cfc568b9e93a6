import { useEffect, useReducer } from 'react';
import { useLatestCallback } from '../components/hooks/useLatestCallback';
import { useScreenFocus } from '../components/hooks/useScreenFocus';
import { SECOND_MS } from '../domain/time';
import { useServices } from '../services/Services';

type Primitive = string | number | boolean | null | undefined;

/**
 * Returns `getValue(now)` and renders again only when that value changes. It checks each second,
 * stops in the background and while the screen is not focused, and checks at once on return.
 */
export function useClockValue<Value extends Primitive>(
  getValue: (now: Date) => Value,
): Value {
  const { clock, lifecycle } = useServices();
  const screenFocus = useScreenFocus();
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const value = getValue(clock.now());
  const hasValueChanged = useLatestCallback(
    () => getValue(clock.now()) !== value,
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function checkValue(): void {
      clearTimeout(timer);
      if (lifecycle.getState() === 'background' || !screenFocus.isFocused()) {
        return;
      }
      if (hasValueChanged()) {
        requestRender();
      }
      timer = setTimeout(checkValue, SECOND_MS - clock.now().getMilliseconds());
    }
    checkValue();
    const unsubscribeLifecycle = lifecycle.subscribe(checkValue);
    const unsubscribeFocus = screenFocus.subscribe(checkValue);
    return () => {
      clearTimeout(timer);
      unsubscribeLifecycle();
      unsubscribeFocus();
    };
  }, [clock, lifecycle, screenFocus, hasValueChanged]);

  return value;
}

/** Returns the current time and renders again once per `intervalMs`. */
export function useNow(intervalMs: number): Date {
  const { clock } = useServices();
  useClockValue(now => Math.floor(now.getTime() / intervalMs));
  return clock.now();
}
