import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SafetyPlan } from '../../domain/records';

export const safetyPlanSlice = createSlice({
  name: 'safetyPlan',
  initialState: null as SafetyPlan | null,
  reducers: {
    safetyPlanSaved: (_state, { payload }: PayloadAction<SafetyPlan | null>) =>
      payload,
  },
});

export const { safetyPlanSaved } = safetyPlanSlice.actions;
