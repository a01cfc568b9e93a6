import { fireEvent, screen, within } from '@testing-library/react-native';
import { createState } from '../../dev/sampleData/builders';
import { STATEMENTS } from '../../src/content/statements';
import type { TestServices } from '../createTestServices';
import { advanceTime, press, relaunchApp, renderApp } from '../renderApp';

async function openSelfCheck(): Promise<void> {
  await press('Learn', 'tab');
  await press(/^Self-check/);
}

async function launchIntoSelfCheck(): Promise<TestServices> {
  const services = await renderApp(createState());
  await openSelfCheck();
  return services;
}

async function answerStatement(index: number, name: string): Promise<void> {
  const group = within(screen.getByLabelText(STATEMENTS[index].text));
  fireEvent.press(group.getByRole('radio', { name }));
  await advanceTime(0);
}

function queryCheckedAnswers(): unknown[] {
  return screen.queryAllByRole('radio', { checked: true });
}

describe('the self-check', () => {
  it.each(['Often', 'Sometimes', 'Never'])(
    'shows no total or label when every answer is "%s" (acceptance check 10)',
    async answer => {
      await launchIntoSelfCheck();
      for (const index of STATEMENTS.keys()) {
        await answerStatement(index, answer);
      }

      await press('Review my answers');

      expect(screen.getAllByText(/./).map(text => text.props.children)).toEqual(
        [
          'Your answers',
          expect.stringMatching(/^You know what these mean\D+$/),
          ...STATEMENTS.flatMap(({ text }) => [text, answer]),
          'Change my answers',
          'See helplines',
        ],
      );
    },
  );

  it('leads to the helplines with nothing answered', async () => {
    await launchIntoSelfCheck();
    await press('Review my answers');

    await press('See helplines');

    expect(
      screen.getByRole('heading', { name: 'Helplines' }),
    ).toBeOnTheScreen();
  });

  it('keeps an answer across a relaunch', async () => {
    const services = await launchIntoSelfCheck();
    await answerStatement(1, 'Sometimes');

    await relaunchApp(services);
    await openSelfCheck();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      'Sometimes',
    );
  });

  it('replaces an answer with a different one', async () => {
    const services = await launchIntoSelfCheck();
    await answerStatement(0, 'Often');

    await answerStatement(0, 'Never');

    const { selfCheckAnswers } = await services.readStoredState();
    expect(selfCheckAnswers[1].answer).toBe('never');
  });

  it('clears an answer that is pressed again', async () => {
    await launchIntoSelfCheck();
    await answerStatement(0, 'Often');

    await answerStatement(0, 'Often');

    expect(queryCheckedAnswers()).toHaveLength(0);
  });

  it('removes all answers from storage on confirmation', async () => {
    const services = await launchIntoSelfCheck();
    await answerStatement(0, 'Often');
    await press('Clear all my answers');

    await press('Clear answers');

    expect((await services.readStoredState()).selfCheckAnswers).toEqual({});
  });

  it('keeps the answers when clearing is cancelled', async () => {
    await launchIntoSelfCheck();
    await answerStatement(0, 'Often');
    await press('Clear all my answers');

    await press('Cancel');

    expect(queryCheckedAnswers()).toHaveLength(1);
  });

  it('deselects an answer whose write fails', async () => {
    const services = await launchIntoSelfCheck();
    services.storage.isWriteFailing = true;

    await answerStatement(0, 'Often');

    expect(queryCheckedAnswers()).toHaveLength(0);
  });
});
