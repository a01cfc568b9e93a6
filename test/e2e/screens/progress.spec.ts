import type { Page } from '@playwright/test';
import {
  createCollection,
  createRuns,
  createState,
  getDaysAgo,
} from '../../../dev/sampleData/builders';
import { BADGES } from '../../../src/content/badges';
import { defineScreen } from '../defineScreen';
import { press, PREVIEW_NOW as now } from '../previewTest';

/** Opens the Progress tab, then presses each button in `names`. */
function openProgress(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    await press(page, 'Progress', 'tab');
    for (const name of names) {
      await press(page, name);
    }
  };
}

async function scrollToEnd(page: Page): Promise<void> {
  await openProgress()(page);
  await page
    .getByRole('button', { name: /^Your counts/ })
    .scrollIntoViewIfNeeded();
}

const firstDay = createState({ now, startAt: getDaysAgo(0.1, now) });

const afterContact = createState({
  now,
  runs: createRuns(
    [26, 19.5, 3.4].map(days => getDaysAgo(days, now)),
    now,
  ),
});
afterContact.runs['run-0'].endNote = 'Answered a late call. '.repeat(22);
afterContact.runs['run-1'].endNote = 'Their birthday. I sent one line.';

const oldBadges = createState({
  now,
  startAt: getDaysAgo(400, now),
  badges: createCollection(
    BADGES.map(({ id }, index) => ({
      id,
      earnedAt: getDaysAgo(index * 4, now),
    })),
  ),
});

const unseenMilestone = createState({ now, startAt: getDaysAgo(14.1, now) });
unseenMilestone.runs['run-0'].acknowledgedMilestoneDays = 7;

defineScreen('progress', 'day-12', openProgress());
defineScreen('progress-end', 'day-12', scrollToEnd);
defineScreen('progress-first-day', firstDay, openProgress());
defineScreen('progress-first-day-end', firstDay, scrollToEnd);
defineScreen('progress-upcoming', 'upcoming', openProgress());
defineScreen('progress-past-milestones-end', oldBadges, scrollToEnd);
defineScreen('progress-chart-bar', 'pro-year', async page => {
  await openProgress()(page);
  await press(page, '30', 'radio');
  await page.getByRole('img', { name: /in the last 30 days/ }).click();
  await page.getByText(/^Dec 2[67], 2026$/).waitFor();
});
defineScreen('milestone', unseenMilestone);
defineScreen(
  'milestone-reached-before',
  afterContact,
  openProgress(/^Milestones/, /Two weeks/),
);
defineScreen('milestones', 'day-12', openProgress(/^Milestones/));
defineScreen(
  'milestones-after-contact',
  afterContact,
  openProgress(/^Milestones/),
);
defineScreen('milestones-free-limit', oldBadges, openProgress(/^Milestones/));
defineScreen('runs', afterContact, openProgress(/^Your counts/));
defineScreen('runs-upcoming', 'upcoming', openProgress(/^Your counts/));
defineScreen('runs-free-limit', 'free-limits', openProgress(/^Your counts/));
defineScreen(
  'runs-undo',
  afterContact,
  openProgress(/^Your counts/, 'Undo the last contact'),
);
defineScreen('badges', 'day-12', openProgress(/^Badges/));
defineScreen('badges-first-day', firstDay, openProgress(/^Badges/));
defineScreen('badges-free-limit', oldBadges, openProgress(/^Badges/));
