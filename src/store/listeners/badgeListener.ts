import type { StartListener } from '../types';

export const startBadgeListener: StartListener = () => () => undefined;
