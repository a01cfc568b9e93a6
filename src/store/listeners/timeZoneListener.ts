import type { StartListener } from '../types';

export const startTimeZoneListener: StartListener = () => () => undefined;
