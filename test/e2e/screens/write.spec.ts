import type { Page } from '@playwright/test';
import {
  createCollection,
  createState,
  getDaysAgo,
} from '../../../dev/sampleData/builders';
import { SCENARIOS } from '../../../dev/sampleData/scenarios';
import { defineScreen } from '../defineScreen';
import { press, PREVIEW_NOW as now, typeText } from '../previewTest';

const emptyState = createState({ now });
const createdAt = getDaysAgo(400, now);

function createLongText(length: number): string {
  return 'Je n’ai pas répondu, and I walked home instead 🙂. '
    .repeat(120)
    .slice(0, length - 1)
    .concat('.');
}

const longTextState = createState({
  now,
  profile: { exLabel: 'The person from the apartment upstairs 🙂' },
  incidentEntries: createCollection([
    {
      id: 'incident',
      title: createLongText(80),
      body: createLongText(5000),
      happenedOn: '2025-09-14',
      createdAt,
    },
  ]),
  triggers: createCollection([
    {
      id: 'trigger',
      trigger: createLongText(120),
      plan: createLongText(500),
      createdAt,
    },
  ]),
  pretendMessages: createCollection([
    { id: 'message', body: createLongText(2000), createdAt },
  ]),
});

/** Returns a step that opens the Write tab and presses the buttons `names` in order. */
function openWrite(
  ...names: (string | RegExp)[]
): (page: Page) => Promise<void> {
  return async page => {
    await press(page, 'Write', 'tab');
    for (const name of names) {
      await press(page, name);
    }
  };
}

const JOURNAL = /^Journal \S+ (of|yet|entries)/;
const INCIDENTS = /^What really happened/;
const TRIGGERS = /^What sets me off/;
const URGES = /^Urge history/;
const CHAT = /^Pretend chat/;

defineScreen('write-hub', 'day-12', openWrite());
defineScreen('write-hub-empty', emptyState, openWrite());

defineScreen('write-journal', 'day-12', openWrite(JOURNAL));
defineScreen('write-journal-empty', emptyState, openWrite(JOURNAL));
defineScreen('write-journal-free-limit', 'free-limits', openWrite(JOURNAL));
defineScreen('write-journal-search', 'pro-year', async page => {
  await openWrite(JOURNAL)(page);
  await typeText(page, 'Search', 'CAFE');
});
defineScreen('write-journal-no-results', 'day-12', async page => {
  await openWrite(JOURNAL)(page);
  await typeText(page, 'Search', 'lighthouse');
});
defineScreen('write-journal-editor', 'day-12', openWrite(JOURNAL, 'Add'));
defineScreen('write-journal-editor-long-draft', 'free-limits', async page => {
  await openWrite(JOURNAL, /Moved the furniture/)(page);
  await typeText(page, 'Journal entry', createLongText(5200));
  await press(page, 'Back');
  await press(page, /Unsaved changes/);
});

defineScreen('write-incidents-empty', emptyState, openWrite(INCIDENTS));
defineScreen('write-incidents-swiped', 'day-12', async page => {
  await openWrite(INCIDENTS)(page);
  await page.getByText('The week of silence').hover();
  const box = await page.getByText('The week of silence').boundingBox();
  await page.mouse.down();
  await page.mouse.move(0, box?.y ?? 0, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Delete' }).waitFor();
});
defineScreen(
  'write-incidents-reading',
  'day-12',
  openWrite(INCIDENTS, 'Read all'),
);
defineScreen(
  'write-incidents-longest-text',
  longTextState,
  openWrite(INCIDENTS),
);
defineScreen(
  'write-incident-editor',
  'day-12',
  openWrite(INCIDENTS, /My birthday dinner/),
);
defineScreen(
  'write-incident-editor-error',
  emptyState,
  openWrite(INCIDENTS, 'Add my first', 'Save'),
);

defineScreen('write-triggers', 'day-12', openWrite(TRIGGERS));
defineScreen('write-triggers-empty', emptyState, openWrite(TRIGGERS));
defineScreen('write-triggers-longest-text', longTextState, openWrite(TRIGGERS));
defineScreen('write-trigger-editor', 'day-12', openWrite(TRIGGERS, 'Add'));
defineScreen(
  'write-trigger-editor-free-limit',
  {
    ...SCENARIOS['free-limits'](now),
    drafts: {
      'triggers/new': {
        values: { trigger: 'I pass their street', plan: '' },
        updatedAt: createdAt,
      },
    },
  },
  openWrite(TRIGGERS, /You have a draft/),
);

defineScreen('write-urges', 'day-12', openWrite(URGES));
defineScreen('write-urges-empty', emptyState, openWrite(URGES));
defineScreen('write-urge-editor', 'day-12', openWrite(URGES, 'Add'));

defineScreen('write-chat', 'day-12', openWrite(CHAT));
defineScreen('write-chat-empty', emptyState, openWrite(CHAT));
defineScreen('write-chat-selected', 'free-limits', async page => {
  await openWrite(CHAT)(page);
  await page
    .getByRole('button', { name: /I got the job/ })
    .first()
    .click();
});
defineScreen('write-chat-longest-text', longTextState, async page => {
  await openWrite(CHAT)(page);
  await typeText(page, 'Message', createLongText(2100));
});
defineScreen('write-chat-free-limit', 'free-limits', async page => {
  await openWrite(CHAT)(page);
  await typeText(page, 'Message', 'I keep thinking about the trip we planned.');
  await press(page, 'Keep message');
});
