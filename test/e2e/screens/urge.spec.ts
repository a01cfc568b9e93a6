import type { Page } from '@playwright/test';
import { createState } from '../../../dev/sampleData/builders';
import { defineScreen } from '../defineScreen';
import { press, PREVIEW_NOW as now } from '../previewTest';

const longestReasonState = createState({
  now,
  profile: {
    reason: 'I want to feel like myself again, every day of it. '.repeat(10),
  },
});

function openUrge(page: Page): Promise<void> {
  return press(page, 'I want to reach out');
}

async function chooseType(page: Page): Promise<void> {
  await openUrge(page);
  await press(page, 'Reread old messages');
}

async function openChooser(page: Page): Promise<void> {
  await chooseType(page);
  await press(page, /^Breathe/);
}

/** Moves the app's clock while the exercise runs; a pause makes the figure follow at once. */
async function skipSeconds(page: Page, seconds: number): Promise<void> {
  await page.evaluate(
    milliseconds => window.preview.advanceClock(milliseconds),
    seconds * 1000,
  );
  await press(page, 'Pause');
  await press(page, 'Resume');
}

function defineExercise(name: string, title: RegExp, seconds: number): void {
  defineScreen(`exercise-${name}`, 'day-12', async page => {
    await openChooser(page);
    await press(page, title);
    await press(page, 'Start');
    await skipSeconds(page, seconds);
  });
}

defineScreen('urge', 'day-12', openUrge);
defineScreen('urge-next-step', 'day-12', chooseType);
defineScreen('urge-longest-reason', longestReasonState, openUrge);
defineScreen('urge-longest-reason-next-step', longestReasonState, chooseType);
defineScreen('urge-after-breathing', 'upcoming', async page => {
  await openUrge(page);
  await press(page, 'Breathe with me first');
  await press(page, 'Stop');
});
defineScreen('urge-close-question', 'day-12', async page => {
  await chooseType(page);
  await press(page, 'I did this', 'checkbox');
  await press(page, 'Close');
});
defineScreen('urge-closing', 'day-12', async page => {
  await chooseType(page);
  await press(page, 'Did not reach out');
});
defineScreen('urge-reached-out', 'day-12', async page => {
  await chooseType(page);
  await press(page, 'Reached out');
});
defineScreen('urge-reached-out-before-start', 'upcoming', async page => {
  await chooseType(page);
  await press(page, 'Reached out');
});

defineScreen('exercise-chooser', 'day-12', openChooser);
defineScreen('exercise-opening', 'day-12', async page => {
  await openChooser(page);
  await press(page, /^Humming breath/);
});
defineExercise('counting', /^Counting breaths/, 23);
defineExercise('box', /^Box breathing/, 21);
defineExercise('humming', /^Humming breath/, 19);
defineExercise('tension', /^Tense and let go/, 21);
defineScreen('exercise-paused-reduce-motion', 'day-12', async page => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openChooser(page);
  await press(page, /^Box breathing/);
  await press(page, 'Start');
  await skipSeconds(page, 6);
  await press(page, 'Pause');
});
defineScreen('exercise-finished', 'day-12', async page => {
  await openUrge(page);
  await press(page, 'Breathe with me first');
  await page.evaluate(() => window.preview.advanceClock(100_000));
  await page.getByText('Finished').waitFor();
});
