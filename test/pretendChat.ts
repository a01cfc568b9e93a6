import { createState, type StateOptions } from '../dev/sampleData/builders';
import type { TestServices } from './createTestServices';
import { press, typeText } from './renderApp';
import { createPretendMessages, renderWriteScreen } from './writing';

export function renderChat(
  messageCount: number,
  options?: StateOptions,
): Promise<TestServices> {
  return renderWriteScreen(
    'Pretend chat',
    createState({
      pretendMessages: createPretendMessages(messageCount),
      ...options,
    }),
  );
}

export async function submitMessage(text: string): Promise<void> {
  await typeText('Message', text);
  await press('Keep message');
}

export async function readMessageBodies(
  services: TestServices,
): Promise<string[]> {
  const { pretendMessages } = await services.readStoredState();
  return Object.values(pretendMessages).map(message => message.body);
}
