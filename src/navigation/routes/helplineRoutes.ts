import { HelplinesScreen } from '../../screens/common/helplines/HelplinesScreen';

export const helplineScreens = { Helplines: HelplinesScreen };
