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
  actions,
}: {
  actions: BillingActions;
}): ReactElement {
  const { colors } = useTheme();
  const { offerState, loadOffer } = useOffer();
  useAnnouncement(
    offerState.status === 'failed' ? LOAD_ERROR_TITLE : undefined,
  );

  switch (offerState.status) {
    case 'loading':
      return (
        <LoadingArea
          accessible
          role="progressbar"
          aria-label="Loading the price"
        >
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <ThemedText variant="caption" color="secondaryText">
            Loading the price…
          </ThemedText>
        </LoadingArea>
      );
    case 'failed':
      return (
        <>
          <Card>
            <Row
              icon={CloudOff}
              tone="warning"
              title={LOAD_ERROR_TITLE}
              subtitle="Check that you're online and signed in to the store."
            />
          </Card>
          <Button label="Try again" onPress={loadOffer} />
        </>
      );
    case 'loaded':
      return <LoadedOffer offer={offerState.offer} actions={actions} />;
  }
}

function LoadedOffer({
  offer,
  actions: { status, isBusy, buyPro },
}: {
  offer: Offer;
  actions: BillingActions;
}): ReactElement {
  const { billing } = useServices();
  const { trialPeriod } = offer;
  const purchaseLabel = trialPeriod ? 'Start free trial' : 'Subscribe';
  return (
    <>
      <Card isSelected accessible>
        <Inline wraps gap="sm" justify="space-between">
          <PriceText>
            <ThemedText variant="heading">
              {formatBilledPrice(offer)}
            </ThemedText>
            <ThemedText variant="caption" color="secondaryText">
              {trialPeriod ? 'after your free trial' : 'starting today'}
            </ThemedText>
          </PriceText>
          {trialPeriod && (
            <Tag tone="success" label={`${formatPeriod(trialPeriod)} free`} />
          )}
        </Inline>
      </Card>
      <Button
        label={status === 'buying' ? 'Waiting for the store…' : purchaseLabel}
        isLoading={status === 'buying'}
        disabled={isBusy}
        onPress={buyPro}
      />
      <ThemedText
        variant="tag"
        weight="regular"
        color="secondaryText"
        align="center"
      >
        {formatRenewalTerms(offer, billing.storeName)} Receipts reach anyone who
        shares that account.
      </ThemedText>
    </>
  );
}

/** About as high as the loaded offer, so that the screen does not jump when it arrives. */
const LoadingArea = styled.View`
  min-height: 198px;
  align-items: center;
  justify-content: center;
  gap: ${spacing.md}px;
`;

const PriceText = styled(Stack)`
  flex-shrink: 1;
`;
