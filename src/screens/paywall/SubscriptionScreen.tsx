import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/screen/Screen';
import { TopBar } from '../../components/screen/TopBar';
import { ThemedText } from '../../components/ThemedText';
import { getSubscriptionStatus } from '../../domain/entitlement';
import { useClockValue } from '../../hooks/useClockValue';
import { usePaywall } from '../../hooks/usePaywall';
import { useServices } from '../../services/Services';
import { useAppSelector } from '../../store/hooks';
import { BenefitList } from './BenefitList';
import { BillingNotice } from './BillingNotice';
import { DocumentLinks } from './DocumentLinks';
import { StatusCard } from './StatusCard';
import { useBillingActions } from './useBillingActions';

export function SubscriptionScreen(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { billing } = useServices();
  const openPaywall = usePaywall();
  const entitlement = useAppSelector(state => state.entitlement);
  const subscriptionStatus = useClockValue(now =>
    getSubscriptionStatus(entitlement, now),
  );
  const { status, isBusy, restorePro, openSubscriptionPage } =
    useBillingActions();

  return (
    <Screen
      header={<TopBar title="Subscription" onExit={navigation.goBack} />}
      footer={
        !entitlement.isPro && (
          <Button label="See Morrow Pro" onPress={() => openPaywall()} />
        )
      }
    >
      <StatusCard status={subscriptionStatus} />
      <RowGroup>
        <Row
          icon={CreditCard}
          iconSize="small"
          role="link"
          title="Manage subscription"
          subtitle={`See billing dates or cancel in your ${billing.storeName} account`}
          trailing={<Icon icon={ExternalLink} color="secondaryText" />}
          onPress={openSubscriptionPage}
        />
        <Row
          icon={RotateCcw}
          iconSize="small"
          title="Restore purchase"
          subtitle="After a reinstall or on a new phone"
          aria-busy={isBusy}
          trailing={
            isBusy ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : undefined
          }
          onPress={restorePro}
        />
      </RowGroup>
      <BillingNotice status={status} />
      <RowGroup title="Included in Morrow Pro">
        <BenefitList />
      </RowGroup>
      <ThemedText variant="caption" color="secondaryText" align="center">
        Deleting the app does not cancel a subscription.
      </ThemedText>
      <DocumentLinks />
    </Screen>
  );
}
