import { screen } from '@testing-library/react-native';
import { createState } from '../../dev/sampleData/builders';
import { getPattern } from '../../src/content/patterns';
import { press, renderApp } from '../renderApp';

describe('patterns of control', () => {
  beforeEach(async () => {
    await renderApp(createState());
    await press('Learn', 'tab');
    await press(/^Patterns of control/);
  });

  it('leads from the notice about violence to the helplines', async () => {
    await press(/time after leaving can be the most dangerous/);

    expect(
      screen.getByRole('heading', { name: 'Helplines' }),
    ).toBeOnTheScreen();
  });

  it('shows every part of the chosen pattern', async () => {
    const { description, examples, feelings, suggestions } =
      getPattern('isolation');

    await press(/^Isolation/);

    for (const text of [description, ...examples, feelings, ...suggestions]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('leads from a pattern to the helplines', async () => {
    await press(/^Gaslighting/);

    await press(/^Helplines/);

    expect(screen.getByText(/phone's history/)).toBeOnTheScreen();
  });
});
