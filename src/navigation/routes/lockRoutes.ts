import { AppLockScreen } from '../../screens/lock/AppLockScreen';

export const lockScreens = { AppLock: AppLockScreen };
