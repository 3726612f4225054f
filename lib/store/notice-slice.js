import {createSlice} from '@reduxjs/toolkit';

/** The short message that is shown over every screen for a few seconds, or `null`. */
const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    showNotice: (_, {payload: message}) => message,
    dismissNotice: () => null,
  },
});

export const {dismissNotice, showNotice} = noticeSlice.actions;

export const noticeReducer = noticeSlice.reducer;

export const selectNotice = (state) => state.notice;
