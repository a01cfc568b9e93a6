import type { StartListener } from '../types';

export const startReminderListener: StartListener = () => () => undefined;
