import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { useIsPro } from '../../hooks/useIsPro';
import type { BillingStatus } from './useBillingActions';

interface Notice {
  message: string;
  isError?: boolean;
}

const NOTICES: Partial<Record<BillingStatus, Notice>> = {
  cancelled: { message: 'You canceled, so nothing was charged.' },
  pending: {
    message:
      'Waiting for approval or payment. Pro starts once it goes through.',
  },
  refused: {
    message:
      "The store didn't accept the purchase. Check your payment settings.",
    isError: true,
  },
  nothingToRestore: {
    message: 'We found no active subscription on this store account.',
  },
  unreachable: {
    message:
      "We couldn't reach the store. Check your connection and try again.",
    isError: true,
  },
};

/** Shows and announces an outcome that did not give Pro. */
export function BillingNotice({
  status,
}: {
  status: BillingStatus;
}): ReactElement | null {
  // Pro can arrive later, which makes every other notice untrue.
  const isObsolete = useIsPro() && status !== 'unreachable';
  const notice = isObsolete ? undefined : NOTICES[status];
  useAnnouncement(notice?.message);
  if (notice === undefined) {
    return null;
  }
  return (
    <Banner
      message={notice.message}
      icon={notice.isError ? CircleAlert : Info}
      tone={notice.isError ? 'warning' : 'primary'}
    />
  );
}
