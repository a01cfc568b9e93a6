import { useNavigation } from '@react-navigation/native';
import type Joi from 'joi';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { Collection } from '../../../domain/records';
import {
  getDraftKey,
  type EditableCollection,
  type EditableRecords,
} from '../../../domain/writing';
import { useDraftForm, type DraftForm } from '../../../hooks/useDraftForm';
import { useIsPro } from '../../../hooks/useIsPro';
import { usePaywall } from '../../../hooks/usePaywall';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../../store/hooks';
import { selectCanSaveRecord } from '../../../store/selectors/writing';
import {
  checkCanSaveRecord,
  type SaveRecord,
} from '../../../store/thunks/writing';
import { useDeleteRecord } from '../useDeleteRecord';

/** Without `id` the editor creates a record. */
export type EditorParams = { id?: string } | undefined;

type EditableCollections = {
  [Name in EditableCollection]: Collection<EditableRecords[Name]>;
};

interface RecordFormOptions<Name extends EditableCollection, Values> {
  collection: Name;
  params: EditorParams;
  /** Called once. `record` is undefined for a new record. */
  getInitialValues(record: EditableRecords[Name] | undefined): Values;
  getSchema(initialValues: Values): Joi.ObjectSchema;
  saveRecord: SaveRecord<Values>;
}

export interface RecordForm<Values> extends DraftForm<Values> {
  collection: EditableCollection;
  isNew: boolean;
  /** Whether `submit` opens the paywall, and saves on return with Pro. */
  isLocked: boolean;
  deleteRecord(): Promise<void>;
}

/** The form of an editor screen. It leaves the screen after a stored save or deletion. */
export function useRecordForm<
  Name extends EditableCollection,
  Values extends object,
>({
  collection,
  params,
  getInitialValues,
  getSchema,
  saveRecord,
}: RecordFormOptions<Name, Values>): RecordForm<Values> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const openPaywall = usePaywall();
  const requestDeletion = useDeleteRecord(collection);
  const [{ id, draftKey, isNew, initialValues }] = useState(() => {
    const recordId = params?.id ?? createUuid();
    const collections: EditableCollections = store.getState();
    const record: EditableRecords[Name] | undefined =
      collections[collection][recordId];
    return {
      id: recordId,
      draftKey: getDraftKey(collection, record?.id),
      isNew: record === undefined,
      initialValues: getInitialValues(record),
    };
  });
  const isPro = useIsPro();
  const isLocked = useAppSelector(
    state => isNew && !selectCanSaveRecord(state, collection, isPro, id),
  );

  // A second tap, or Back during the write, must not pop the screen underneath.
  function leaveScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const form: DraftForm<Values> = useDraftForm({
    draftKey,
    initialValues,
    getSchema: () => getSchema(initialValues),
    async onSubmit(values) {
      if (
        collection !== 'urgeLogs' &&
        !dispatch(checkCanSaveRecord(collection, id))
      ) {
        openPaywall(collection, form.submit);
        return false;
      }
      const isSaved = await dispatch(saveRecord(id, values, { draftKey }));
      if (isSaved) {
        leaveScreen();
      }
      return isSaved;
    },
  });

  async function deleteRecord(): Promise<void> {
    if (await requestDeletion(id)) {
      // Prevents the flush on unmount from writing a draft of the deleted record.
      form.discardChanges();
      leaveScreen();
    }
  }

  return { ...form, collection, isNew, isLocked, deleteRecord };
}
