import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/renderComponent';
import { showToast, ToastHost } from './Toast';

describe('ToastHost', () => {
  it('dismisses a toast when it is pressed', async () => {
    await renderComponent(<ToastHost />);
    act(() => showToast('Saved'));

    fireEvent.press(screen.getByText('Saved'));

    expect(screen.queryByText('Saved')).toBeNull();
  });
});
