import type { ThemeSettings } from '../../theme/themes';
import { profileEdited } from '../slices/profile';
import type { SaveThunk } from '../types';
import { saveChange } from './storage';

export function saveThemeSettings(settings: ThemeSettings): SaveThunk {
  return saveChange(profileEdited(settings));
}
