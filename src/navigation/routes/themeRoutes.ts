import { ThemesScreen } from '../../screens/settings/themes/ThemesScreen';

export const themeScreens = { Themes: ThemesScreen };
