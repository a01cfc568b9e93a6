import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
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
