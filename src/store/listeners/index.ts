import type { StartListener } from '../types';
import { startBadgeListener } from './badgeListener';
import { startEntitlementListener } from './entitlementListener';
import { startReminderListener } from './reminderListener';
import { startTimeZoneListener } from './timeZoneListener';

export const LISTENERS: readonly StartListener[] = [
  startBadgeListener,
  startEntitlementListener,
  startReminderListener,
  startTimeZoneListener,
];
