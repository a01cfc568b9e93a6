import NativePicker from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { ThemeProvider } from 'styled-components/native';
import type { FakeLifecycle } from '../../dev/standIns/fakeLifecycle';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { DEFAULT_THEMES } from '../theme/themes';
import { appLifecycle } from './appLifecycle';
import { AndroidPicker, IosPicker } from './SystemDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('./appLifecycle', () => ({
  appLifecycle: jest
    .requireActual('../../dev/standIns/fakeLifecycle')
    .createFakeLifecycle(),
}));

const EARLIER_DATE = new Date('2027-01-05T09:00Z');
const LATER_DATE = new Date('2027-01-05T20:00Z');

function renderPicker(
  Picker: ComponentType<DateTimePickerProps>,
  props: Partial<DateTimePickerProps> = {},
) {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <ThemeProvider theme={DEFAULT_THEMES.light}>
      <Picker
        label="When"
        mode="datetime"
        value={LATER_DATE}
        {...callbacks}
        {...props}
      />
    </ThemeProvider>,
  );
  return callbacks;
}

function getNativeProps() {
  return screen.UNSAFE_getByType(NativePicker).props;
}

describe.each([
  ['iOS', IosPicker],
  ['Android', AndroidPicker],
])('the bounds on %s', (_platform, Picker) => {
  it('passes a valid range on', () => {
    const bounds = { minimumDate: EARLIER_DATE, maximumDate: LATER_DATE };

    renderPicker(Picker, bounds);

    expect(getNativeProps()).toMatchObject(bounds);
  });

  it('drops a range whose minimum is after its maximum', () => {
    renderPicker(Picker, {
      minimumDate: LATER_DATE,
      maximumDate: EARLIER_DATE,
    });

    expect(getNativeProps().minimumDate).toBeUndefined();
    expect(getNativeProps().maximumDate).toBeUndefined();
  });
});

describe('the Android dialogs', () => {
  it('opens the time dialog on the picked date', () => {
    const { onChange } = renderPicker(AndroidPicker);

    act(() => getNativeProps().onValueChange({}, EARLIER_DATE));

    expect(getNativeProps()).toMatchObject({
      mode: 'time',
      value: EARLIER_DATE,
    });
    expect(onChange).not.toHaveBeenCalled();
  });

  it('reports the value after the time dialog', () => {
    const { onChange } = renderPicker(AndroidPicker);
    act(() => getNativeProps().onValueChange({}, EARLIER_DATE));

    act(() => getNativeProps().onValueChange({}, LATER_DATE));

    expect(onChange.mock.calls).toEqual([[LATER_DATE]]);
  });

  it('closes when a dialog fails to open', () => {
    const { onClose } = renderPicker(AndroidPicker);

    getNativeProps().onError(new Error('E_NO_ACTIVITY'));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes when the app returns from the background', () => {
    const { onClose } = renderPicker(AndroidPicker);
    (appLifecycle as FakeLifecycle).setState('background');

    (appLifecycle as FakeLifecycle).setState('active');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
