import { useEffect, useReducer, type ReactElement } from 'react';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/domain/time';
import { BILLING_OUTCOMES } from '../../test/fakeBilling';
import { SCENARIOS } from '../sampleData/scenarios';
import type { Preview } from './createPreview';

const CLOCK_STEPS = {
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

interface SettingProps<Target, Key extends keyof Target> {
  label: string;
  target: Target;
  property: Key;
  options: readonly Target[Key][];
  onChange(): void;
}

/** A select that edits one property of a stand-in. */
function Setting<Target, Key extends keyof Target>({
  label,
  target,
  property,
  options,
  onChange,
}: SettingProps<Target, Key>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={String(target[property])}
        onChange={event => {
          target[property] = options[event.target.selectedIndex];
          onChange();
        }}
      >
        {options.map(option => (
          <option key={String(option)}>{String(option)}</option>
        ))}
      </select>
    </label>
  );
}

export function ControlPanel({
  preview: { services, advanceClock },
}: {
  preview: Preview;
}): ReactElement {
  const {
    billing,
    clock,
    dialer,
    lifecycle,
    notifier,
    passcodeStore,
    storage,
  } = services;
  const [, requestRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const [nextNotification] = notifier.getScheduled();

  useEffect(() => {
    const timer = setInterval(requestRender, SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  // On a phone these settings change outside the app, which sees them on its return.
  function resumeApp(): void {
    lifecycle.setState('active');
    requestRender();
  }

  function fireNextNotification(): void {
    advanceClock(
      Math.max(0, nextNotification.fireAt.getTime() - clock.now().getTime()),
    );
    notifier.fire(nextNotification.id);
  }

  function leaveAndReturn(): void {
    lifecycle.setState('background');
    resumeApp();
  }

  return (
    <aside className="panel">
      <h1>Morrow preview</h1>
      <fieldset>
        <legend>Replace the data with a scenario</legend>
        {['fresh', ...Object.keys(SCENARIOS)].map(name => (
          <button
            key={name}
            onClick={() => location.assign(`?scenario=${name}`)}
          >
            {name}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Clock: {clock.now().toLocaleString()}</legend>
        {Object.entries(CLOCK_STEPS).map(([label, milliseconds]) => (
          <button key={label} onClick={() => advanceClock(milliseconds)}>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>
          Next notification:{' '}
          {nextNotification?.fireAt.toLocaleString() ?? 'none'}
        </legend>
        {nextNotification && (
          <button onClick={fireNextNotification}>
            Fire and tap “{nextNotification.title}”
          </button>
        )}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <Setting
          label="Notifications"
          target={notifier}
          property="permissionState"
          options={['undetermined', 'granted', 'denied']}
          onChange={resumeApp}
        />
        <Setting
          label="Exact timing"
          target={notifier}
          property="exactTimingStatus"
          options={['unsupported', 'enabled', 'disabled']}
          onChange={resumeApp}
        />
        <Setting
          label="Billing outcome"
          target={billing}
          property="outcome"
          options={BILLING_OUTCOMES}
          onChange={resumeApp}
        />
        <Setting
          label="Subscribed"
          target={billing}
          property="isSubscribed"
          options={[false, true]}
          onChange={resumeApp}
        />
        <Setting
          label="Calling"
          target={dialer}
          property="ability"
          options={['available', 'unavailable', 'failing']}
          onChange={resumeApp}
        />
        <Setting
          label="Reads fail"
          target={storage}
          property="isReadFailing"
          options={[false, true]}
          onChange={resumeApp}
        />
        <Setting
          label="Writes fail"
          target={storage}
          property="isWriteFailing"
          options={[false, true]}
          onChange={resumeApp}
        />
        <Setting
          label="Keychain fails"
          target={passcodeStore}
          property="isFailing"
          options={[false, true]}
          onChange={resumeApp}
        />
        <button onClick={leaveAndReturn}>Leave the app and return</button>
      </fieldset>
      <div>Last number dialed: {dialer.calledNumbers.at(-1) ?? 'none'}</div>
    </aside>
  );
}
