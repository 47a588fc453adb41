import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {settingsSchema, type Settings} from '../domain/settings';
import type {RootState} from './store';

const initialState: Settings = settingsSchema.getDefault();

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changeSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const {changeSettings} = settingsSlice.actions;

export const selectSettings = (state: RootState): Settings => state.settings;
