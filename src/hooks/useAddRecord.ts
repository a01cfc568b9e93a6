import { useNavigation } from '@react-navigation/native';
import type { EditableCollection } from '../domain/writing';
import { useAppSelector } from '../store/hooks';
import {
  selectCanSaveRecord,
  selectHasDraft,
} from '../store/selectors/writing';
import { useIsPro } from './useIsPro';
import { usePaywall } from './usePaywall';

export const EDITOR_ROUTES = {
  journalEntries: 'JournalEditor',
  incidentEntries: 'IncidentEditor',
  triggers: 'TriggerEditor',
  urgeLogs: 'UrgeEditor',
} as const satisfies Record<EditableCollection, string>;

export interface AddRecordAction {
  /** Whether `addRecord` opens the paywall. An existing draft opens at any record count. */
  isLocked: boolean;
  /** Opens the editor for a new record, or the paywall and then, with Pro, the editor. */
  addRecord(): void;
}

export function useAddRecord(collection: EditableCollection): AddRecordAction {
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  const isPro = useIsPro();
  const isLocked = useAppSelector(
    state =>
      !selectCanSaveRecord(state, collection, isPro) &&
      !selectHasDraft(state, collection),
  );

  function openEditor(): void {
    navigation.navigate(EDITOR_ROUTES[collection]);
  }

  function addRecord(): void {
    if (isLocked && collection !== 'urgeLogs') {
      openPaywall(collection, openEditor);
    } else {
      openEditor();
    }
  }

  return { isLocked, addRecord };
}
