import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Entitlement } from '../../domain/records';

const initialState: Entitlement = {
  isPro: false,
  trialUsed: false,
  expiresAt: null,
  lastVerifiedAt: null,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementVerified: (_state, { payload }: PayloadAction<Entitlement>) =>
      payload,
  },
});

export const { entitlementVerified } = entitlementSlice.actions;

/** Makes the entitlement listener query the store. */
export const entitlementCheckRequested = createAction(
  'entitlement/checkRequested',
);

/** A purchase or a restore returned an entitlement, which is newer than any check in flight. */
export const entitlementCheckSuperseded = createAction(
  'entitlement/checkSuperseded',
);
