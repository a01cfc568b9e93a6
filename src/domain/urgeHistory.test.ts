import { createRuns } from '../../dev/sampleData/builders';
import { findRunAt } from './urgeHistory';

const RUNS = Object.values(
  createRuns(['2027-01-01T12:00:00.000Z', '2027-01-08T12:00:00.000Z']),
).reverse();

describe('findRunAt', () => {
  it.each([
    ['before the first run', '2026-12-31T00:00:00.000Z', 'run-0'],
    ['just before a contact', '2027-01-08T11:59:59.999Z', 'run-0'],
    ['at a contact', '2027-01-08T12:00:00.000Z', 'run-1'],
  ])('finds the run of a time %s', (_description, time, expectedRunId) => {
    expect(findRunAt(RUNS, time)?.id).toBe(expectedRunId);
  });
});
