import { act, renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { createState } from '../../dev/sampleData/builders';
import { createTestServices, launchStore } from '../../test/createTestServices';
import { journalSchema } from '../domain/writing';
import { ServicesContext } from '../services/Services';
import { deleteAllData } from '../store/thunks/storage';
import { saveJournalEntry } from '../store/thunks/writing';
import { useDraftForm } from './useDraftForm';

const DRAFT_KEY = 'test';

async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function createFixture() {
  const services = createTestServices(createState());
  const onWriteError = jest.fn();
  const store = await launchStore(services, onWriteError);

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>{children}</Provider>
      </ServicesContext>
    );
  }

  function mountForm() {
    const { result, unmount } = renderHook(
      () =>
        useDraftForm({
          draftKey: DRAFT_KEY,
          initialValues: { body: '' },
          getSchema: () => journalSchema,
          onSubmit: values =>
            store.dispatch(
              saveJournalEntry('entry', values, { draftKey: DRAFT_KEY }),
            ),
        }),
      { wrapper: Providers },
    );
    return {
      result,
      typeText: (body: string) =>
        act(async () => result.current.setFields({ body })),
      submit: () => act(() => result.current.submit()),
      async unmount() {
        unmount();
        await advanceTime(0);
      },
    };
  }

  async function readDraftValues() {
    return (await services.readStoredState()).drafts[DRAFT_KEY]?.values;
  }

  return {
    services,
    store,
    onWriteError,
    mountForm,
    readDraftValues,
    form: mountForm(),
  };
}

describe('useDraftForm', () => {
  it('writes once after a burst of keystrokes', async () => {
    const { services, form, readDraftValues } = await createFixture();
    const setMany = jest.spyOn(services.storage, 'setMany');
    for (const body of ['a', 'ab', 'abc']) {
      await form.typeText(body);
      await advanceTime(200);
    }

    await advanceTime(1000);

    expect(setMany).toHaveBeenCalledTimes(1);
    expect(await readDraftValues()).toEqual({ body: 'abc' });
  });

  it.each(['inactive', 'background'] as const)(
    'flushes the draft when the app becomes %s',
    async lifecycleState => {
      const { services, form, readDraftValues } = await createFixture();
      await form.typeText('Typed');

      services.lifecycle.setState(lifecycleState);
      await advanceTime(0);

      expect(await readDraftValues()).toEqual({ body: 'Typed' });
    },
  );

  it('restores the values of an unmounted form', async () => {
    const { form, mountForm } = await createFixture();
    await form.typeText('Typed');
    await form.unmount();

    const { result } = mountForm();

    expect(result.current).toMatchObject({
      values: { body: 'Typed' },
      isDraftRestored: true,
    });
  });

  it.each(['', ' \n'])(
    'removes the draft when the text returns to %j',
    async body => {
      const { form, readDraftValues } = await createFixture();
      await form.typeText('Typed');
      await advanceTime(1000);

      await form.typeText(body);
      await advanceTime(1000);

      expect(await readDraftValues()).toBeUndefined();
    },
  );

  it('removes the draft in the same write as the save', async () => {
    const { services, form } = await createFixture();
    await form.typeText('Typed');
    await advanceTime(1000);
    const { setMany } = services.storage;
    // Only the first storage call of the save succeeds.
    services.storage.setMany = async rows => {
      await setMany(rows);
      services.storage.isWriteFailing = true;
    };

    await form.submit();

    const { drafts, journalEntries } = await services.readStoredState();
    expect(journalEntries.entry.body).toBe('Typed');
    expect(drafts).toEqual({});
  });

  it('writes no draft after a save within the debounce interval', async () => {
    const { form, readDraftValues } = await createFixture();
    await form.typeText('Typed');

    await form.submit();
    await advanceTime(1000);
    await form.unmount();

    expect(await readDraftValues()).toBeUndefined();
  });

  it('writes no draft when it unmounts in the same tick as a discard', async () => {
    const { form, readDraftValues } = await createFixture();
    await form.typeText('Typed');

    await act(async () => {
      form.result.current.discardChanges();
      screen.unmount();
    });
    await advanceTime(0);

    expect(await readDraftValues()).toBeUndefined();
  });

  it('reports no error when a draft write fails', async () => {
    const { services, form, onWriteError } = await createFixture();
    services.storage.isWriteFailing = true;

    await form.typeText('Typed');
    await advanceTime(1000);

    expect(onWriteError).not.toHaveBeenCalled();
  });

  it('restores the values from memory after a failed save', async () => {
    const { services, form, mountForm } = await createFixture();
    services.storage.isWriteFailing = true;
    await form.typeText('Typed');
    await form.submit();
    await form.unmount();

    const { result } = mountForm();

    expect(result.current.values).toEqual({ body: 'Typed' });
  });

  it('retries a failed draft write on the next flush', async () => {
    const { services, form, readDraftValues } = await createFixture();
    services.storage.isWriteFailing = true;
    await form.typeText('Typed');
    await advanceTime(1000);
    services.storage.isWriteFailing = false;

    services.lifecycle.setState('background');
    await advanceTime(0);

    expect(await readDraftValues()).toEqual({ body: 'Typed' });
  });

  it('keeps the previous draft when the values exceed the size cap', async () => {
    const { form, readDraftValues } = await createFixture();
    await form.typeText('Typed');
    await advanceTime(1000);

    await form.typeText('語'.repeat(400_000));
    await advanceTime(1000);

    expect(await readDraftValues()).toEqual({ body: 'Typed' });
  });

  it('writes nothing after "Delete all data"', async () => {
    const { services, store, form } = await createFixture();
    await form.typeText('Private');

    await act(() => store.dispatch(deleteAllData()));
    await advanceTime(1000);
    await form.unmount();

    expect([...services.rows.values()].join()).not.toContain('Private');
  });
});
