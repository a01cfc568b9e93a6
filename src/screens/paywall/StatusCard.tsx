import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row, type RowProps } from '../../components/Row';
import type { SubscriptionStatus } from '../../domain/entitlement';

const STATUS_ROWS: Record<SubscriptionStatus, RowProps> = {
  free: {
    icon: Sunrise,
    title: "You're on the free plan",
    subtitle: 'It has no ads and never runs out.',
  },
  active: {
    icon: CircleCheck,
    tone: 'success',
    title: 'You have Morrow Pro',
    subtitle: 'Everything is unlocked. Thank you for supporting Morrow.',
  },
  unconfirmed: {
    icon: CloudOff,
    tone: 'warning',
    title: "We couldn't confirm your subscription",
    subtitle:
      'Go online and tap Restore purchase. Everything you wrote is still here.',
  },
  ended: {
    icon: Sunrise,
    title: 'Your subscription has ended',
    subtitle: 'Everything you wrote is still yours to read and edit.',
  },
};

export function StatusCard({
  status,
}: {
  status: SubscriptionStatus;
}): ReactElement {
  return (
    <Card accessible>
      <Row {...STATUS_ROWS[status]} />
    </Card>
  );
}
