import { isAccessChanged } from '../../domain/entitlement';
import type { Entitlement } from '../../domain/records';
import type { PurchaseResult } from '../../services/Billing';
import {
  entitlementCheckSuperseded,
  entitlementVerified,
} from '../slices/entitlement';
import type { AppThunk } from '../types';
import { saveChange } from './storage';

export type PurchaseOutcome = PurchaseResult['outcome'] | 'unreachable';
export type RestoreOutcome =
  | 'restored'
  | 'nothingToRestore'
  | 'restoreCancelled'
  | 'unreachable';

/** Stores `answer` if it affects access. The write is silent, because the store keeps the original. */
export function saveEntitlement(answer: Entitlement): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (isAccessChanged(getState().entitlement, answer)) {
      await dispatch(
        saveChange(entitlementVerified(answer), { isSilent: true }),
      );
    }
  };
}

export function buySubscription(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const result = await services.billing.buy();
      if (result.outcome === 'success') {
        dispatch(entitlementCheckSuperseded());
        await dispatch(saveEntitlement(result.entitlement));
      }
      return result.outcome;
    } catch {
      return 'unreachable';
    }
  };
}

export function restoreSubscription(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const entitlement = await services.billing.restore();
      if (entitlement === null) {
        return 'restoreCancelled';
      }
      dispatch(entitlementCheckSuperseded());
      await dispatch(saveEntitlement(entitlement));
      return entitlement.isPro ? 'restored' : 'nothingToRestore';
    } catch {
      return 'unreachable';
    }
  };
}
