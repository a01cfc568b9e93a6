import type { StartListener } from '../types';

export const startEntitlementListener: StartListener = () => () => undefined;
