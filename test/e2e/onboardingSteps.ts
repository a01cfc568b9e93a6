import type { Page } from '@playwright/test';
import { SAMPLE_REASON } from '../../dev/sampleData/builders';
import { press, typeText } from './previewTest';

const ANSWER_STEPS: ((page: Page) => Promise<void>)[] = [
  page => typeText(page, 'Nickname', 'J'),
  async page => {
    await press(page, /^Last contact/);
    await page.getByLabel('Last contact picker').fill('2027-01-08T19:30');
    await press(page, /^Last contact/);
  },
  page => typeText(page, 'Your reason', SAMPLE_REASON),
  async page => {
    await press(page, 'No texts or calls');
    await press(page, 'No checking their profile');
  },
];

/** Answers onboarding from Welcome up to and including question `questionNumber`, and stays on it. */
export async function answerQuestions(
  page: Page,
  questionNumber: number,
): Promise<void> {
  for (let index = 0; index < questionNumber; index += 1) {
    await press(page, index === 0 ? 'Start my count' : 'Continue');
    await page.getByText(`${index + 1} of 6`).waitFor();
    await ANSWER_STEPS[index]?.(page);
  }
}
