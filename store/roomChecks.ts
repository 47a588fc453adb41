import {createSlice} from '@reduxjs/toolkit';

export const roomChecksSlice = createSlice({
  name: 'roomChecks',
  initialState: {},
  reducers: {},
});
