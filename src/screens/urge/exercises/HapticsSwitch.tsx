import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { preferencesEdited } from '../../../store/slices/preferences';
import { saveChange } from '../../../store/thunks/storage';

export function HapticsSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const hapticsOn = useAppSelector(state => state.preferences.hapticsOn);
  return (
    <IconButton
      role="switch"
      aria-checked={hapticsOn}
      label="Vibration"
      icon={hapticsOn ? Vibrate : VibrateOff}
      color="onScene"
      onPress={() =>
        dispatch(saveChange(preferencesEdited({ hapticsOn: !hapticsOn })))
      }
    />
  );
}
