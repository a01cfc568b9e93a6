import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import {
  HeaderTitle,
  IllustratedHeader,
} from '../../components/scene/IllustratedHeader';
import { PanelScreen } from '../../components/screen/PanelScreen';
import { TopBar } from '../../components/screen/TopBar';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import {
  FREE_HISTORY_DAYS,
  FREE_RECORD_LIMITS,
  FREE_SESSION_COUNT,
  FREE_THEME_IDS,
  type ProFeature,
} from '../../domain/freeLimits';
import { useIsPro } from '../../hooks/useIsPro';
import { BenefitList } from './BenefitList';
import { BillingNotice } from './BillingNotice';
import { DocumentLinks } from './DocumentLinks';
import { OfferSection } from './OfferSection';
import { StatusCard } from './StatusCard';
import { useBillingActions } from './useBillingActions';

const LIMIT_MESSAGES: Record<ProFeature, string> = {
  journalEntries: `You've used your ${FREE_RECORD_LIMITS.journalEntries} free journal entries`,
  incidentEntries: `You've used your ${FREE_RECORD_LIMITS.incidentEntries} free entries in What really happened`,
  triggers: `You've used your ${FREE_RECORD_LIMITS.triggers} free entries in What sets me off`,
  pretendMessages: `You've used your ${FREE_RECORD_LIMITS.pretendMessages} free pretend messages`,
  sessions: `The first ${FREE_SESSION_COUNT} sessions are free. Pro opens the rest.`,
  history: `The last ${FREE_HISTORY_DAYS} days are free. Pro shows everything before.`,
  themes: `${FREE_THEME_IDS.length} themes are free. Pro opens the rest.`,
};

/** Below this window height, a fixed purchase section would leave too little room for the benefits. */
const MIN_HEIGHT_FOR_FOOTER = 720;

export function PaywallScreen({
  route,
}: StaticScreenProps<{ feature?: ProFeature } | undefined>): ReactElement {
  const feature = route.params?.feature;
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isLargeText = useIsLargeText();
  const { height } = useSafeAreaFrame();
  const hasFooter = !isLargeText && height >= MIN_HEIGHT_FOR_FOOTER;
  const [isClosing, setIsClosing] = useState(false);
  const [isSubscribed, setIsSubscribed] = useState(isPro);

  // A purchase can end after the user has left, when going back would close another screen.
  function closePaywall(): void {
    if (navigation.isFocused()) {
      setIsClosing(true);
      navigation.goBack();
    }
  }

  const actions = useBillingActions(closePaywall);
  // The content stays as it is from the start of a purchase until the screen has closed.
  if (isSubscribed !== isPro && !actions.isBusy && !isClosing) {
    setIsSubscribed(isPro);
  }
  const limitFeature = isSubscribed ? undefined : feature;

  const purchaseSection = (
    <Stack gap="sm">
      {isSubscribed ? (
        <>
          <StatusCard status="active" />
          <Button label="Continue" onPress={closePaywall} />
          <Button
            variant="tonal"
            label="Manage subscription"
            onPress={actions.openSubscriptionPage}
          />
          <BillingNotice status={actions.status} />
        </>
      ) : (
        <OfferSection actions={actions} />
      )}
      <DocumentLinks>
        <Button
          variant="text"
          size="small"
          label="Restore"
          isLoading={actions.status === 'restoring'}
          disabled={actions.isBusy}
          onPress={actions.restorePro}
        />
      </DocumentLinks>
    </Stack>
  );

  return (
    <PanelScreen
      header={
        <IllustratedHeader>
          <TopBar isOnScene isInColumn exitKind="close" onExit={closePaywall} />
          <HeaderTitle
            title="Morrow Pro"
            subtitle={
              limitFeature
                ? LIMIT_MESSAGES[limitFeature]
                : 'More room for all of it'
            }
          />
        </IllustratedHeader>
      }
      footer={hasFooter && purchaseSection}
    >
      <BenefitList feature={limitFeature} />
      <ThemedText variant="caption" color="secondaryText">
        Your count, urge help and helplines are always free.
      </ThemedText>
      {!hasFooter && purchaseSection}
    </PanelScreen>
  );
}
