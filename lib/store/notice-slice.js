import {createSlice} from '@reduxjs/toolkit';

import {ERROR_CODES} from '../errors';

const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    showNotice: (_, {payload: message}) => message,
    dismissNotice: () => null,
  },
});

/** `showNotice` takes the message, which replaces the current one. */
export const {dismissNotice, showNotice} = noticeSlice.actions;

/** Holds the short message that is shown over every screen for a few seconds. */
export const noticeReducer = noticeSlice.reducer;

/** The current message, or `null`. */
export const selectNotice = (state) => state.notice;

/**
 * @param {string} message One sentence that says what failed.
 * @param {{code?: string}} error Chooses the advice that follows `message`.
 * @returns {object} An action.
 */
export function showFailureNotice(message, error) {
  const advice =
    error.code === ERROR_CODES.NO_SPACE
      ? 'Not enough space. Free some up, then try again.'
      : 'Try again.';
  return showNotice(`${message} ${advice}`);
}
