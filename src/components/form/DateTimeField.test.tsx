import { screen } from '@testing-library/react-native';
import { pickDate, press } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import { DateTimeField } from './DateTimeField';

async function renderField(value: Date | null): Promise<jest.Mock> {
  const onChange = jest.fn();
  await renderComponent(
    <DateTimeField
      label="Date"
      mode="date"
      placeholder="Choose a date"
      value={value}
      onChange={onChange}
    />,
  );
  return onChange;
}

describe('DateTimeField', () => {
  it('reports the picked date', async () => {
    const onChange = await renderField(null);

    await pickDate('Date, Choose a date', '2027-01-05T20:00');

    expect(onChange.mock.calls).toEqual([[new Date('2027-01-05T20:00')]]);
  });

  it('reports nothing on opening', async () => {
    const onChange = await renderField(null);

    await press(/^Date/);

    expect(onChange).not.toHaveBeenCalled();
  });

  it("offers the picker's initial date while value is null", async () => {
    const onChange = await renderField(null);
    await press(/^Date/);

    await press(/^Use 10 Jan/);

    expect(onChange.mock.calls[0][0].toISOString()).toMatch(/^2027-01-10/);
  });

  it('offers no initial date once value is set', async () => {
    await renderField(new Date('2027-01-05T20:00'));

    await press(/^Date/);

    expect(screen.queryByRole('button', { name: /^Use/ })).toBeNull();
  });
});
