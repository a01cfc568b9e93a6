import { useCallback, useEffect, useState } from 'react';
import { STORE_TIMEOUT_MS, type Offer } from '../../services/Billing';
import { useServices } from '../../services/Services';
import { applyTimeout } from '../../utils/applyTimeout';

export type OfferState =
  | { status: 'loading' | 'failed' }
  | { status: 'loaded'; offer: Offer };

/** Loads the store's offer on mount. `loadOffer` retries after a failure or a timeout. */
export function useOffer(): { offerState: OfferState; loadOffer(): void } {
  const { billing } = useServices();
  const [offerState, setOfferState] = useState<OfferState>({
    status: 'loading',
  });

  const loadOffer = useCallback(() => {
    setOfferState({ status: 'loading' });
    applyTimeout(billing.getOffer(), STORE_TIMEOUT_MS).then(
      offer => setOfferState({ status: 'loaded', offer }),
      () => setOfferState({ status: 'failed' }),
    );
  }, [billing]);

  useEffect(loadOffer, [loadOffer]);

  return { offerState, loadOffer };
}
