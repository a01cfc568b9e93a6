import { advanceTime, press } from '../../test/renderApp';
import { renderComponent } from '../../test/renderComponent';
import { Touchable } from './Touchable';

const SAVE_DURATION_MS = 1000;

function saveSlowly(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, SAVE_DURATION_MS));
}

describe('Touchable', () => {
  it("ignores a press while the handler's promise is pending", async () => {
    const onPress = jest.fn(saveSlowly);
    await renderComponent(<Touchable aria-label="Save" onPress={onPress} />);

    await press('Save');
    await press('Save');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("accepts a press after the handler's promise has settled", async () => {
    const onPress = jest.fn(saveSlowly);
    await renderComponent(<Touchable aria-label="Save" onPress={onPress} />);
    await press('Save');
    await advanceTime(SAVE_DURATION_MS);

    await press('Save');

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it('passes every press to a synchronous handler', async () => {
    const onPress = jest.fn();
    await renderComponent(<Touchable aria-label="Next" onPress={onPress} />);

    await press('Next');
    await press('Next');

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});
