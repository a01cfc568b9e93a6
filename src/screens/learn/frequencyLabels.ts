import type { Frequency } from '../../domain/records';

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  often: 'Often',
  sometimes: 'Sometimes',
  never: 'Never',
};

export const FREQUENCIES = Object.keys(FREQUENCY_LABELS) as Frequency[];
