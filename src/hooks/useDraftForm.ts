import { useEffect, useRef, useState } from 'react';
import { useLatestCallback } from '../components/hooks/useLatestCallback';
import { trimText } from '../domain/text';
import { useServices } from '../services/Services';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { discardDraft, saveDraft } from '../store/thunks/drafts';
import {
  useSchemaForm,
  type SchemaForm,
  type SchemaFormOptions,
} from './useSchemaForm';

const DRAFT_DEBOUNCE_MS = 600;

interface DraftFormOptions<Values>
  extends Omit<SchemaFormOptions<Values>, 'onSubmit'> {
  /** Identifies the form and its record, such as "journal/new". Constant while mounted. */
  draftKey: string;
  /** Saves the values, passing `draftKey` to saveChange, and resolves to whether they are stored. */
  onSubmit(values: Values): Promise<boolean>;
}

export interface DraftForm<Values> extends SchemaForm<Values> {
  /** Whether the form opened with a draft that has not been discarded. */
  isDraftRestored: boolean;
  /** Returns to the initial values and removes the draft. */
  discardChanges(): void;
}

/** Surrounding whitespace is not saved, so it alone does not make a draft. */
function serializeTrimmed(values: object): string {
  return JSON.stringify(values, (_key, value: unknown) =>
    typeof value === 'string' ? trimText(value) : value,
  );
}

/** A form whose JSON-serializable values survive Back and a killed app until they are saved. */
export function useDraftForm<Values extends object>({
  draftKey,
  initialValues,
  getSchema,
  onSubmit,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { lifecycle } = useServices();
  const [draftValues] = useState(
    () => store.getState().drafts[draftKey]?.values,
  );
  const [isDraftRestored, setIsDraftRestored] = useState(
    draftValues !== undefined,
  );
  const isSubmittingRef = useRef(false);

  const form = useSchemaForm<Values>({
    initialValues: { ...initialValues, ...draftValues },
    getSchema,
    async onSubmit(values) {
      isSubmittingRef.current = true;
      const isSaved = await onSubmit(values);
      isSubmittingRef.current = false;
      // A failed save rolls the draft back too, so the values need writing again.
      writtenValuesRef.current = isSaved ? values : undefined;
      if (!isSaved) {
        flushDraft();
      }
    },
  });
  const writtenValuesRef = useRef<Values | undefined>(form.values);

  const flushDraft = useLatestCallback(async () => {
    if (isSubmittingRef.current || form.values === writtenValuesRef.current) {
      return;
    }
    writtenValuesRef.current = form.values;
    const isUnchanged =
      serializeTrimmed(form.values) === serializeTrimmed(initialValues);
    const isWritten = await dispatch(
      isUnchanged ? discardDraft(draftKey) : saveDraft(draftKey, form.values),
    );
    if (!isWritten) {
      // Makes the next flush retry.
      writtenValuesRef.current = undefined;
    }
  });

  useEffect(() => {
    const timer = setTimeout(flushDraft, DRAFT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [form.values, flushDraft]);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(flushDraft);
    return () => {
      unsubscribe();
      flushDraft();
    };
  }, [lifecycle, flushDraft]);

  const discardChanges = useLatestCallback(() => {
    // An unmount before the next render would otherwise flush the discarded values.
    writtenValuesRef.current = form.values;
    form.setFields(initialValues);
    setIsDraftRestored(false);
    dispatch(discardDraft(draftKey));
  });

  return { ...form, isDraftRestored, discardChanges };
}
