import { defineScreen } from '../defineScreen';
import { answerQuestions } from '../onboardingSteps';
import { press, typeText } from '../previewTest';

defineScreen('onboarding-welcome', 'fresh');
defineScreen('onboarding-phone-safety', 'fresh', page =>
  press(page, 'Could someone check this phone?'),
);
defineScreen('onboarding-read-failure', 'read-failure');
['label', 'start', 'reason', 'rules', 'goal', 'reminder'].forEach(
  (name, index) =>
    defineScreen(`onboarding-${index + 1}-${name}`, 'fresh', page =>
      answerQuestions(page, index + 1),
    ),
);
defineScreen('onboarding-goal-error', 'fresh', async page => {
  await answerQuestions(page, 5);
  await press(page, /^My own number/, 'radio');
  await typeText(page, 'Number of days', '4000');
  await press(page, 'Continue');
});
