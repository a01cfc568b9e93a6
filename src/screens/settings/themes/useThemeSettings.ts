import { useLatestCallback } from '../../../components/hooks/useLatestCallback';
import { showToast } from '../../../components/Toast';
import { useSystemColorMode } from '../../../hooks/useActiveTheme';
import { useProfile } from '../../../hooks/useCount';
import { useAppDispatch } from '../../../store/hooks';
import { saveThemeSettings } from '../../../store/thunks/themes';
import { getPreferredTheme, type Theme } from '../../../theme/themes';

interface ThemeSettingsControls {
  /** The theme that the settings ask for, which may need Pro. */
  preferredTheme: Theme;
  followsSystem: boolean;
  chooseTheme(theme: Theme): Promise<void>;
  setFollowsSystem(followsSystem: boolean): Promise<boolean>;
}

export function useThemeSettings(): ThemeSettingsControls {
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const systemMode = useSystemColorMode();
  const preferredTheme = getPreferredTheme(profile, systemMode);
  const followsSystem = profile.followsSystemColorScheme;

  // The paywall calls this after a purchase, when the phone's mode may have changed.
  const chooseTheme = useLatestCallback(async (theme: Theme) => {
    // A theme of the other mode can show only if the app stops following the phone.
    const stopsFollowing = followsSystem && theme.mode !== systemMode;
    const isSaved = await dispatch(
      saveThemeSettings({
        themeId: theme.id,
        followsSystemColorScheme: followsSystem && !stopsFollowing,
      }),
    );
    if (isSaved && stopsFollowing) {
      showToast('Match my phone is now off');
    }
  });

  return {
    preferredTheme,
    followsSystem,
    chooseTheme,
    // Saving preferredTheme keeps the current mode when the app stops following the phone.
    setFollowsSystem: followsSystemColorScheme =>
      dispatch(
        saveThemeSettings({
          themeId: preferredTheme.id,
          followsSystemColorScheme,
        }),
      ),
  };
}
