import {
  createRuns,
  createState,
  getDaysAgo,
} from '../../../dev/sampleData/builders';
import { defineScreen } from '../defineScreen';
import { press, PREVIEW_NOW as now } from '../previewTest';

defineScreen('home', 'day-12');
defineScreen('home-upcoming', 'upcoming');
defineScreen('home-goal-reached', 'pro-year');
defineScreen(
  'home-after-contact',
  createState({
    now,
    runs: createRuns([getDaysAgo(9.5, now), getDaysAgo(0.1, now)], now),
  }),
);
defineScreen(
  'home-open-ended-longest-text',
  createState({
    now,
    startAt: getDaysAgo(3650, now),
    profile: {
      exLabel: 'The person from the apartment upstairs 🙂',
      goalDays: null,
    },
  }),
);
defineScreen('home-contact-sheet', 'day-12', page =>
  press(page, 'We were in touch'),
);
