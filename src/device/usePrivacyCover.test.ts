import { act, renderHook } from '@testing-library/react-native';
import {
  createFakeLifecycle,
  type FakeLifecycle,
} from '../../dev/standIns/fakeLifecycle';
import NativeDeviceControls from '../../specs/NativeDeviceControls';
import { usePrivacyCover } from './usePrivacyCover';

jest.mock('../../specs/NativeDeviceControls', () => ({
  hidePrivacyCover: jest.fn(),
}));

const hidePrivacyCover = jest.mocked(NativeDeviceControls.hidePrivacyCover);

function renderInBackground(): FakeLifecycle {
  const lifecycle = createFakeLifecycle();
  renderHook(() => usePrivacyCover(lifecycle));
  jest.runOnlyPendingTimers();
  hidePrivacyCover.mockClear();
  act(() => lifecycle.setState('background'));
  return lifecycle;
}

it('hides a cover that was added before the runtime started', () => {
  const lifecycle = createFakeLifecycle();
  hidePrivacyCover.mockClear();

  renderHook(() => usePrivacyCover(lifecycle));
  jest.runOnlyPendingTimers();

  expect(hidePrivacyCover).toHaveBeenCalledTimes(1);
});

it('keeps the cover while the app is not active', () => {
  const lifecycle = renderInBackground();

  act(() => lifecycle.setState('inactive'));
  jest.runOnlyPendingTimers();

  expect(hidePrivacyCover).not.toHaveBeenCalled();
});

it('hides the cover one frame after the commit that follows a return', () => {
  const lifecycle = renderInBackground();

  act(() => lifecycle.setState('active'));
  expect(hidePrivacyCover).not.toHaveBeenCalled();
  jest.runOnlyPendingTimers();

  expect(hidePrivacyCover).toHaveBeenCalledTimes(1);
});
