import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import {
  BottomSheet,
  SheetContent,
} from '../../components/overlay/BottomSheet';
import { Row } from '../../components/Row';

interface PhoneSafetySheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Omitted while the lock cannot be set. */
  onSetLock?(): void;
}

export function PhoneSafetySheet({
  isOpen,
  onClose,
  onSetLock,
}: PhoneSafetySheetProps): ReactElement {
  return (
    <BottomSheet
      isOpen={isOpen}
      title="Could someone check this phone?"
      onClose={onClose}
    >
      <SheetContent
        footer={
          <>
            {onSetLock && (
              <Button label="Set an app lock" onPress={onSetLock} />
            )}
            <Button variant="text" label="Close" onPress={onClose} />
          </>
        }
      >
        <Row
          icon={Eye}
          title="They may see this app"
          subtitle="Someone who monitors your phone or shares your store account may see Morrow, and spyware can show them what you type."
        />
        <Row
          icon={Lock}
          title="A lock keeps out a quick look"
          subtitle="Morrow can have its own passcode, different from your phone's. It can't stop spyware."
        />
        <Row
          icon={Phone}
          title="If you think you are watched"
          subtitle="Use a phone they have never had, and call a helpline from it. An advocate can help you plan before you change anything."
        />
      </SheetContent>
    </BottomSheet>
  );
}
