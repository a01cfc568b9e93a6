import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useLatestCallback } from '../../components/hooks/useLatestCallback';
import { dataDeleted } from '../../store/events';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearUnusedPasscode } from '../../store/thunks/appLock';

/** Clears the passcode after "Delete all data", and one that an earlier install left in the iOS Keychain. */
export function usePasscodeCleanup(onDataDeleted: () => void): void {
  const dispatch = useAppDispatch();
  const wasStorageEmpty = useAppSelector(
    state => state.startup.wasStorageEmpty,
  );
  const handleDataDeleted = useLatestCallback(() => {
    dispatch(clearUnusedPasscode());
    onDataDeleted();
  });

  useEffect(() => {
    if (wasStorageEmpty) {
      dispatch(clearUnusedPasscode());
    }
  }, [dispatch, wasStorageEmpty]);

  // The store's own listeners start too late for a deletion that follows a failed read.
  useEffect(() => {
    const listener = { actionCreator: dataDeleted, effect: handleDataDeleted };
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  }, [dispatch, handleDataDeleted]);
}
