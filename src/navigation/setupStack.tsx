import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { OnboardingIntroScreen } from '../screens/onboarding/OnboardingIntroScreen';
import { QuestionScreen } from '../screens/onboarding/QuestionScreen';
import { SetupAnswersProvider } from '../screens/onboarding/SetupAnswers';

/** Each question is a screen, so the system's back gestures step through them. */
export const SetupStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => (
    <SetupAnswersProvider>{children}</SetupAnswersProvider>
  ),
  screens: { Intro: OnboardingIntroScreen, Question: QuestionScreen },
});
