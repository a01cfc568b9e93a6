import { createState } from '../../../dev/sampleData/builders';
import {
  createTestServices,
  launchStore,
} from '../../../test/createTestServices';
import { getNightDate } from '../../domain/nightChecks';
import { getElapsedTime } from '../../domain/runs';
import { selectCurrentRun } from '../selectors/runs';
import { saveNightCheck } from './nightChecks';

const ANSWERS = { keptDistance: true, pulls: [], note: '' };

describe('saveNightCheck', () => {
  it.each([
    ['2027-01-11T11:59:59', true],
    ['2027-01-11T12:00:00', false],
  ])(
    'at %s resolves to %s for the night of 10 January',
    async (localTime, expected) => {
      setTimeZone('Asia/Tokyo');
      jest.setSystemTime(new Date(localTime));
      const store = await launchStore(createTestServices(createState()));

      const isSaved = await store.dispatch(
        saveNightCheck({ ...ANSWERS, nightDate: '2027-01-10' }),
      );

      expect(isSaved).toBe(expected);
      expect('2027-01-10' in store.getState().nightChecks).toBe(expected);
    },
  );

  it('keeps the id when it replaces a check', async () => {
    const store = await launchStore(createTestServices(createState()));
    const answers = { ...ANSWERS, nightDate: '2027-01-10' };
    await store.dispatch(saveNightCheck(answers));
    const { id } = store.getState().nightChecks['2027-01-10'];

    await store.dispatch(saveNightCheck({ ...answers, note: 'Edited' }));

    expect(Object.values(store.getState().nightChecks)).toMatchObject([
      { id, note: 'Edited' },
    ]);
  });

  it('stores one check for a date saved in Sydney and 18 hours later in Los Angeles', async () => {
    setTimeZone('Australia/Sydney');
    jest.setSystemTime(new Date('2027-01-11T21:00'));
    const services = createTestServices(createState());
    const store = await launchStore(services);
    const saveOpenNight = () =>
      store.dispatch(
        saveNightCheck({ ...ANSWERS, nightDate: getNightDate(new Date()) }),
      );
    await saveOpenNight();
    setTimeZone('America/Los_Angeles');
    jest.setSystemTime(new Date('2027-01-11T20:00'));

    await saveOpenNight();

    const { nightChecks } = await services.readStoredState();
    const { startAt } = selectCurrentRun(store.getState())!;
    expect(Object.keys(nightChecks)).toEqual(['2027-01-11']);
    expect(getElapsedTime(startAt, new Date())).toMatchObject({
      days: 5,
      hours: 18,
    });
  });
});
