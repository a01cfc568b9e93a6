import { NightCheckScreen } from '../../screens/nightCheck/NightCheckScreen';
import { PastChecksScreen } from '../../screens/nightCheck/PastChecksScreen';

export const nightCheckScreens = {
  NightCheck: NightCheckScreen,
  PastChecks: PastChecksScreen,
};
