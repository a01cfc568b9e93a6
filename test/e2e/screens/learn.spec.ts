import type { Page } from '@playwright/test';
import {
  createProEntitlement,
  createState,
} from '../../../dev/sampleData/builders';
import { SAFETY_PLAN } from '../../../dev/sampleData/sampleTexts';
import { SESSIONS } from '../../../src/content/sessions';
import { createCompletedSessions } from '../../createCompletedSessions';
import { defineScreen } from '../defineScreen';
import { press, PREVIEW_NOW as now, typeText } from '../previewTest';

/** Opens the Learn tab, then presses each button of `names`. */
async function openFromLearn(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  await press(page, 'Learn', 'tab');
  for (const name of names) {
    await press(page, name);
  }
}

const newUser = createState({ now });
const finishedCourse = createState({
  now,
  entitlement: createProEntitlement(now),
  sessionProgress: createCompletedSessions(SESSIONS.map(({ id }) => id)),
});
const longestPlan = createState({
  now,
  safetyPlan: {
    ...SAFETY_PLAN,
    contacts: [
      'My oldest friend from school, who lives ten minutes away and is usually awake late 🙂 +44 (0)20 7946 0958 or 07700 900123',
      'x'.repeat(200),
    ],
    updatedAt: now.toISOString(),
  },
});

defineScreen('learn', 'day-12', page => openFromLearn(page));
defineScreen('learn-free-limit', 'free-limits', page => openFromLearn(page));
defineScreen('learn-course-finished', finishedCourse, page =>
  openFromLearn(page),
);
defineScreen('course', 'day-12', page => openFromLearn(page, 'All sessions'));
defineScreen('session-reason', newUser, page =>
  openFromLearn(page, 'Start', 'Next'),
);
defineScreen('session-longest-title', finishedCourse, page =>
  openFromLearn(page, 'All sessions', /Hard dates/, 'Next', 'Next'),
);
defineScreen('session-timer', 'day-12', async page => {
  await openFromLearn(
    page,
    'All sessions',
    /Riding out an urge/,
    'Next',
    'Next',
    'Start timer',
  );
  await page.evaluate(() => window.preview.advanceClock(18_000));
  await press(page, 'Pause');
});
defineScreen('session-link-free-limit', 'free-limits', page =>
  openFromLearn(page, 'All sessions', /If you slip/, ...Array(4).fill('Next')),
);
defineScreen('session-complete', 'day-12', page =>
  openFromLearn(page, 'Continue', ...Array(4).fill('Next'), 'Mark complete'),
);
defineScreen('patterns', 'day-12', page =>
  openFromLearn(page, /^Patterns of control/),
);
defineScreen('pattern', 'day-12', page =>
  openFromLearn(page, /^Patterns of control/, /^Threats/),
);

async function answerSelfCheck(page: Page): Promise<void> {
  await openFromLearn(page, /^Self-check/);
  await page.getByRole('radio', { name: 'Sometimes' }).nth(1).click();
  await page.getByRole('radio', { name: 'Often' }).first().click();
}

defineScreen('self-check', 'day-12', answerSelfCheck);
defineScreen('self-check-review', 'day-12', async page => {
  await answerSelfCheck(page);
  await press(page, 'Review my answers');
});
defineScreen('safety-plan', 'day-12', page =>
  openFromLearn(page, /^Safety plan/),
);
defineScreen('safety-plan-empty', newUser, page =>
  openFromLearn(page, /^Safety plan/),
);
defineScreen('safety-plan-longest-text', longestPlan, page =>
  openFromLearn(page, /^Safety plan/),
);
defineScreen('safety-plan-editor', newUser, page =>
  openFromLearn(page, /^Safety plan/, 'Start my plan'),
);
defineScreen('safety-plan-editor-error', 'day-12', async page => {
  await openFromLearn(page, /^Safety plan/, 'Edit');
  await typeText(page, 'Code word', 'Marmalade '.repeat(21));
  await press(page, 'Save');
});
defineScreen('session-last-step', 'day-12', page =>
  openFromLearn(page, 'Continue', ...Array(4).fill('Next')),
);
defineScreen('session-locked', 'pro-year', async page => {
  await openFromLearn(page, 'Continue');
  await page.evaluate(() => {
    window.preview.services.billing.isSubscribed = false;
    window.preview.advanceClock(1000);
  });
  await page.getByText('Part of Morrow Pro').waitFor();
});
defineScreen('session-safety-step', newUser, page =>
  openFromLearn(page, 'Start', ...Array(4).fill('Next')),
);
defineScreen('safety-plan-editor-draft', 'day-12', async page => {
  await openFromLearn(page, /^Safety plan/, 'Edit');
  await typeText(page, 'Steps', 'Take the back stairs');
  await press(page, 'Back');
  await press(page, /aren't saved yet/);
});
