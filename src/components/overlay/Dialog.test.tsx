import { fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { advanceTime, press, pressBackButton } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from '../Button';
import { Dialog } from './Dialog';

function NestedDialogs(): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <>
      <Button label="Open first" onPress={() => setOpenCount(1)} />
      <Dialog
        isOpen={openCount >= 1}
        title="First"
        message="Message"
        onClose={() => setOpenCount(0)}
      >
        <Button label="Open second" onPress={() => setOpenCount(2)} />
      </Dialog>
      <Dialog
        isOpen={openCount === 2}
        title="Second"
        message="Message"
        onClose={() => setOpenCount(1)}
      />
    </>
  );
}

describe('Dialog', () => {
  it('hides the screen beneath it from screen readers', async () => {
    await renderComponent(<NestedDialogs />);

    await press('Open first');

    expect(screen.queryByRole('button', { name: 'Open first' })).toBeNull();
  });

  it('hides a dialog beneath it from screen readers', async () => {
    await renderComponent(<NestedDialogs />);
    await press('Open first');

    await press('Open second');

    expect(screen.queryByText('First')).toBeNull();
  });

  it('closes only the top dialog on Android Back', async () => {
    const services = await renderComponent(<NestedDialogs />);
    await press('Open first');
    await press('Open second');

    await pressBackButton(services);

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it("returns to the screen on a screen reader's escape gesture", async () => {
    await renderComponent(<NestedDialogs />);
    await press('Open first');

    fireEvent(screen.getByText('First'), 'accessibilityEscape');
    await advanceTime(1000);

    expect(
      screen.getByRole('button', { name: 'Open first' }),
    ).toBeOnTheScreen();
  });
});
