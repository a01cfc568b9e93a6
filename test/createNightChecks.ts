import type { Collection, LocalDate, NightCheck } from '../src/domain/records';

/** Creates a check for each of `nightDates`, answered "Yes" unless `fields` says otherwise. */
export function createNightChecks(
  nightDates: LocalDate[],
  fields: Partial<NightCheck> = {},
): Collection<NightCheck> {
  return Object.fromEntries(
    nightDates.map(nightDate => [
      nightDate,
      {
        id: `check-${nightDate}`,
        nightDate,
        keptDistance: true,
        pulls: [],
        note: '',
        savedAt: `${nightDate}T21:00:00.000Z`,
        ...fields,
      },
    ]),
  );
}
