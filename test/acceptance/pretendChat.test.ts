import { fireEvent, screen } from '@testing-library/react-native';
import { createCollection } from '../../dev/sampleData/builders';
import { readMessageBodies, renderChat, submitMessage } from '../pretendChat';
import { advanceTime, press, relaunchApp, typeText } from '../renderApp';
import { openWriteScreen } from '../writing';

describe('the pretend chat', () => {
  it('shows a message and a trigger that were written offline after a relaunch', async () => {
    const services = await renderChat(0);
    services.billing.outcome = 'unreachable';
    await submitMessage('I got the job.');
    await press('Back');
    await openWriteScreen('What sets me off');
    await press('Add my first');
    await typeText('When…', 'Our song comes on');
    await typeText('I will…', 'Skip it');
    await press('Save');

    await relaunchApp(services);

    await openWriteScreen('Pretend chat');
    expect(screen.getByText('I got the job.')).toBeOnTheScreen();
    await press('Back');
    await openWriteScreen('What sets me off');
    expect(screen.getByText('Our song comes on')).toBeOnTheScreen();
  });

  it('stores consecutive messages as separate records', async () => {
    const services = await renderChat(0);
    await submitMessage(' First ');

    await submitMessage('Second');

    expect(await readMessageBodies(services)).toEqual(['First', 'Second']);
  });

  it('leaves no text and no draft after a save', async () => {
    const services = await renderChat(0);
    await typeText('Message', 'Hello');
    await advanceTime(1000);

    await press('Keep message');
    await advanceTime(1000);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    expect((await services.readStoredState()).drafts).toEqual({});
  });

  it('keeps text that is typed while the write is pending', async () => {
    const services = await renderChat(0);
    const { setMany } = services.storage;
    services.storage.setMany = async rows => {
      await new Promise(resolve => setTimeout(resolve, 1000));
      return setMany(rows);
    };
    await submitMessage('First.');

    await typeText('Message', 'First.And');
    await advanceTime(3000);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('And');
  });

  it('saves once on a double tap', async () => {
    const services = await renderChat(0);
    await typeText('Message', 'Once');

    fireEvent.press(screen.getByRole('button', { name: 'Keep message' }));
    await press('Keep message');

    expect(await readMessageBodies(services)).toEqual(['Once']);
  });

  it('disables the button for blank text', async () => {
    await renderChat(0);

    await typeText('Message', ' \n');

    expect(screen.getByRole('button', { name: 'Keep message' })).toBeDisabled();
  });

  it('keeps text over the length limit unsaved, with a message', async () => {
    const services = await renderChat(0);

    await submitMessage('a'.repeat(2002));

    expect(
      screen.getByText('That is 2 characters over the limit of 2,000.'),
    ).toBeOnTheScreen();
    expect(await readMessageBodies(services)).toEqual([]);
  });

  it('keeps the text and adds no bubble when the write fails', async () => {
    const services = await renderChat(0);
    services.storage.isWriteFailing = true;

    await submitMessage('Hello');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
    expect(
      screen.queryByRole('button', { name: 'Hello' }),
    ).not.toBeOnTheScreen();
  });

  it('restores unsaved text after Back', async () => {
    await renderChat(0);
    await typeText('Message', 'Half a thought');
    await press('Back');

    await openWriteScreen('Pretend chat');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Half a thought',
    );
  });

  it('shows one heading per local day', async () => {
    setTimeZone('America/Los_Angeles');
    const times = [
      '2027-01-09T20:00:00.000Z',
      '2027-01-10T07:59:00.000Z',
      '2027-01-10T08:00:00.000Z',
    ];

    await renderChat(0, {
      pretendMessages: createCollection(
        times.map(time => ({ id: time, body: time, createdAt: time })),
      ),
    });

    const headings = screen.getAllByRole('heading', { name: /day$/ });
    expect(headings.map(heading => heading.props.children)).toEqual([
      'Today',
      'Yesterday',
    ]);
  });

  it('deletes one message after confirmation', async () => {
    const services = await renderChat(2);
    await press('Message 1');
    await press('Delete message');

    await press('Delete');

    expect(await readMessageBodies(services)).toEqual(['Message 0']);
  });

  it('deletes a thread of 2,000 messages after confirmation', async () => {
    const services = await renderChat(2000);
    await press('Delete chat');

    await press('Delete');

    expect(await readMessageBodies(services)).toEqual([]);
  });

  it('keeps the thread when the confirmation is cancelled', async () => {
    const services = await renderChat(2);
    await press('Delete chat');

    await press('Cancel');

    expect(await readMessageBodies(services)).toHaveLength(2);
  });
});
