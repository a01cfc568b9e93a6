import { ExerciseChooserScreen } from '../../screens/urge/exercises/ExerciseChooserScreen';
import { ExerciseScreen } from '../../screens/urge/exercises/ExerciseScreen';
import { UrgeScreen } from '../../screens/urge/UrgeScreen';

export const urgeScreens = {
  Urge: UrgeScreen,
  Exercises: ExerciseChooserScreen,
  Exercise: ExerciseScreen,
};
