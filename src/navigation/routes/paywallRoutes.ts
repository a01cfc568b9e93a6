import { PaywallScreen } from '../../screens/paywall/PaywallScreen';
import { SubscriptionScreen } from '../../screens/paywall/SubscriptionScreen';

export const paywallScreens = {
  Paywall: {
    screen: PaywallScreen,
    options: { animation: 'slide_from_bottom' },
  },
  Subscription: SubscriptionScreen,
} as const;
