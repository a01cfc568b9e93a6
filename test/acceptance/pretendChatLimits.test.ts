import { screen } from '@testing-library/react-native';
import { createProEntitlement } from '../../dev/sampleData/builders';
import { readMessageBodies, renderChat, submitMessage } from '../pretendChat';
import { press, setLifecycleState } from '../renderApp';

describe('the free message limit', () => {
  it('is not mentioned at 14 messages', async () => {
    await renderChat(14);

    expect(screen.queryByText(/free message/)).not.toBeOnTheScreen();
  });

  it('shows the remaining count from 15 messages', async () => {
    await renderChat(15);

    expect(screen.getByText('5 free messages left')).toBeOnTheScreen();
  });

  it('allows a twentieth message', async () => {
    const services = await renderChat(19);

    await submitMessage('Twentieth');

    expect(await readMessageBodies(services)).toContain('Twentieth');
  });

  it('shows a notice in place of the paywall at 20 messages', async () => {
    await renderChat(20);

    await submitMessage('One more');

    expect(screen.getByText('Keep this one, or let it go?')).toBeOnTheScreen();
    expect(
      screen.queryByRole('heading', {
        name: 'Morrow Pro',
        includeHiddenElements: true,
      }),
    ).not.toBeOnTheScreen();
  });

  it('keeps the typed text when the notice is closed', async () => {
    await renderChat(20);
    await submitMessage('One more');

    await press('Keep writing');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('One more');
  });

  it('stores nothing of a message that the user discards', async () => {
    const services = await renderChat(20);
    await submitMessage('One more');

    await press('Let it go unsaved');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    expect([...services.rows.values()].join()).not.toContain('One more');
  });

  it('saves the typed message after a purchase', async () => {
    const services = await renderChat(20);
    await submitMessage('One more');
    await press('Keep it with Pro');

    await press('Start free trial');

    expect(await readMessageBodies(services)).toContain('One more');
  });

  it('does not apply with Pro', async () => {
    const services = await renderChat(20, {
      entitlement: createProEntitlement(),
    });

    await submitMessage('One more');

    expect(await readMessageBodies(services)).toHaveLength(21);
  });

  it('applies again after Pro ends, and keeps every message', async () => {
    const services = await renderChat(25, {
      entitlement: createProEntitlement(),
    });
    services.billing.isSubscribed = false;
    await setLifecycleState(services, 'active');

    await submitMessage('One more');

    expect(screen.getByText('Keep this one, or let it go?')).toBeOnTheScreen();
    expect(await readMessageBodies(services)).toHaveLength(25);
  });
});
