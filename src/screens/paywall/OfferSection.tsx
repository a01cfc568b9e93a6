import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { Row } from '../../components/Row';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import type { Offer } from '../../services/Billing';
import { useServices } from '../../services/Services';
import { spacing } from '../../theme/spacing';
import { BillingNotice } from './BillingNotice';
import {
  formatBilledPrice,
  formatPeriod,
  formatRenewalTerms,
} from './offerText';
import type { BillingActions } from './useBillingActions';
import { useOffer } from './useOffer';

const LOAD_ERROR_TITLE = "We couldn't load the price";

/** The price, the purchase button and their terms, or the loading or error state. */
export function OfferSection({
  actions: { status, isBusy, buyPro },
}: {
  actions: BillingActions;
}): ReactElement {
  const { offerState, loadOffer } = useOffer();
  const offer = offerState.status === 'loaded' ? offerState.offer : undefined;
  const isBuying = status === 'buying';
  const purchaseLabel = offer?.trialPeriod ? 'Start free trial' : 'Subscribe';
  return (
    <>
      {offerState.status === 'loading' && <LoadingIndicator />}
      {offerState.status === 'failed' && <LoadError onRetry={loadOffer} />}
      {offer && (
        <>
          <PriceCard offer={offer} />
          <Button
            label={isBuying ? 'Waiting for the store…' : purchaseLabel}
            isLoading={isBuying}
            disabled={isBusy}
            onPress={buyPro}
          />
        </>
      )}
      <BillingNotice status={status} />
      {offer && <OfferTerms offer={offer} />}
    </>
  );
}

function LoadingIndicator(): ReactElement {
  const { colors } = useTheme();
  return (
    <LoadingArea accessible role="progressbar" aria-label="Loading the price">
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <ThemedText variant="caption" color="secondaryText">
        Loading the price…
      </ThemedText>
    </LoadingArea>
  );
}

function LoadError({ onRetry }: { onRetry(): void }): ReactElement {
  useAnnouncement(LOAD_ERROR_TITLE);
  return (
    <>
      <Card accessible>
        <Row
          icon={CloudOff}
          tone="warning"
          title={LOAD_ERROR_TITLE}
          subtitle="Check that you're online and signed in to the store."
        />
      </Card>
      <Button label="Try again" onPress={onRetry} />
    </>
  );
}

function PriceCard({ offer }: { offer: Offer }): ReactElement {
  const { trialPeriod } = offer;
  return (
    <Card isSelected accessible>
      <Inline wraps gap="sm" justify="space-between">
        <PriceText>
          <ThemedText variant="heading">{formatBilledPrice(offer)}</ThemedText>
          <ThemedText variant="caption" color="secondaryText">
            {trialPeriod ? 'after your free trial' : 'starting today'}
          </ThemedText>
        </PriceText>
        {trialPeriod && (
          <Tag tone="success" label={`${formatPeriod(trialPeriod)} free`} />
        )}
      </Inline>
    </Card>
  );
}

function OfferTerms({ offer }: { offer: Offer }): ReactElement {
  const { billing } = useServices();
  return (
    <Stack gap="xs">
      <ThemedText
        variant="tag"
        weight="regular"
        color="secondaryText"
        align="center"
      >
        {formatRenewalTerms(offer, billing.storeName)}
      </ThemedText>
      <ThemedText variant="tag" align="center">
        Receipts reach anyone who shares your store account.
      </ThemedText>
    </Stack>
  );
}

/** About as high as the loaded offer, so that the screen does not jump when it arrives. */
const LoadingArea = styled.View`
  min-height: 210px;
  align-items: center;
  justify-content: center;
  gap: ${spacing.md}px;
`;

const PriceText = styled(Stack)`
  flex-shrink: 1;
`;
