import { press } from './renderApp';

/** Presses the session named `title` in the course list, starting from any tab. */
export async function openSession(title: RegExp): Promise<void> {
  await press('Learn', 'tab');
  await press('All sessions');
  await press(title);
}

export async function advanceSteps(stepCount: number): Promise<void> {
  for (let index = 0; index < stepCount; index += 1) {
    await press('Next');
  }
}
