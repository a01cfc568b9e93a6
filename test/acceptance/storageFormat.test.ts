import { screen } from '@testing-library/react-native';
import {
  COLLECTION_NAMES,
  SINGLETON_NAMES,
} from '../../src/store/persistedState';
import { createTestServices, type TestServices } from '../createTestServices';
import fixture from '../fixtures/formatVersion1.json';
import { launchApp } from '../renderApp';

function createServicesWithFixture(): TestServices {
  const services = createTestServices();
  Object.entries(fixture).forEach(([key, row]) =>
    services.rows.set(key, JSON.stringify(row)),
  );
  return services;
}

describe('format version 1', () => {
  it('has a fixture row for each stored slice', () => {
    const sliceNames = new Set(
      Object.keys(fixture).map(key => key.split('/')[0]),
    );

    expect(sliceNames).toEqual(
      new Set([...SINGLETON_NAMES, ...COLLECTION_NAMES]),
    );
  });

  it.each(Object.entries(fixture))(
    'opens the row %s unchanged',
    async (key, { value }) => {
      const [sliceName, ...idParts] = key.split('/');

      const state = await createServicesWithFixture().readStoredState();

      expect(state).toHaveProperty(
        idParts.length > 0 ? [sliceName, idParts.join('/')] : [sliceName],
        value,
      );
    },
  );

  it('launches on Home with its count', async () => {
    await launchApp(createServicesWithFixture());

    expect(screen.getByText('No contact with Zoë 🙂')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(/^9 days/);
  });
});
