import type { RootState } from '../rootReducer';

export function selectIsOnboarded({ profile, startup }: RootState): boolean {
  return profile !== null && !startup.isSavingOnboarding;
}
