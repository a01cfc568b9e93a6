import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { press } from '../../test/renderApp';
import { renderComponent } from '../../test/renderComponent';
import { ErrorBoundary } from './ErrorBoundary';
import { ThemedText } from './ThemedText';

let isFailing: boolean;

function FailingContent(): ReactElement {
  if (isFailing) {
    throw new Error('isFailing is true');
  }
  return <ThemedText>Content</ThemedText>;
}

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  isFailing = true;
  await renderComponent(
    <ErrorBoundary>
      <FailingContent />
    </ErrorBoundary>,
  );
});

afterEach(() => jest.mocked(console.error).mockRestore());

describe('ErrorBoundary', () => {
  it('replaces children that throw with an explanation', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('renders the children again after "Try again"', async () => {
    isFailing = false;

    await press('Try again');

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });

  it('offers another retry while the error persists', async () => {
    await press('Try again');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
