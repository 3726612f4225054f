import {createAction, createAsyncThunk, createSlice} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {ERROR_CODES} from '../errors';
import {exportOutput} from '../exporter/export-output';

/** The values of a failed job's `error`. */
export const RENDER_ERRORS = {
  [ERROR_CODES.NO_SPACE]: 'Not enough space',
  [ERROR_CODES.ENCODER_INTERRUPTED]: 'The video was interrupted',
  UNKNOWN: 'The render didn’t finish',
};

/**
 * @typedef {object} RenderJob
 * @property {'idle' | 'running' | 'encoding' | 'done' | 'failed' | 'cancelled'} state
 * @property {number} progress A fraction from 0 to 1, in steps of 0.01.
 * @property {string | null} outputPath
 * @property {number | null} fileSize The size of the output in bytes.
 * @property {import('../formats/png').RowGroup[]} [rowGroups] The index of a finished PNG.
 * @property {string | null} error One of `RENDER_ERRORS`.
 * @property {string | null} requestId The id of the call of `runRenderJob` that started the job.
 */

/** @type {RenderJob} */
const IDLE_JOB = {
  state: 'idle',
  progress: 0,
  outputPath: null,
  fileSize: null,
  error: null,
  requestId: null,
};

/** @returns {RenderJob} */
export const selectRenderJob = (state) => state.renderJob;

const updateProgress = createAction('renderJob/updateProgress');

/** A job reports after every batch, so only a change of state or of a whole percent is stored. */
const reportProgress =
  ({progress, isEncoding}) =>
  (dispatch, getState) => {
    const job = selectRenderJob(getState());
    const fields = {
      state: isEncoding ? 'encoding' : 'running',
      progress: Math.floor(100 * progress) / 100,
    };
    if (!shallowEqual(job, {...job, ...fields})) {
      dispatch(updateProgress(fields));
    }
  };

/**
 * Takes `{request, onPreview}`. Aborting the thunk cancels the job at once, without waiting for the
 * workers.
 */
export const runRenderJob = createAsyncThunk(
  'renderJob/run',
  ({request, onPreview}, {dispatch, extra: services, signal}) =>
    exportOutput(services, request, {
      signal,
      onPreview,
      onProgress(status) {
        if (!signal.aborted) {
          dispatch(reportProgress(status));
        }
      },
    }),
);

function getOutcome({payload: output, error, meta}) {
  if (meta.aborted) {
    return {state: 'cancelled'};
  }
  if (error) {
    return {
      state: 'failed',
      error: RENDER_ERRORS[error.code] ?? RENDER_ERRORS.UNKNOWN,
    };
  }
  return {state: 'done', progress: 1, ...output};
}

const renderJobSlice = createSlice({
  name: 'renderJob',
  initialState: IDLE_JOB,
  reducers: {resetRenderJob: () => IDLE_JOB},
  extraReducers: (builder) =>
    builder
      .addCase(runRenderJob.pending, (_, {meta}) => ({
        ...IDLE_JOB,
        state: 'running',
        requestId: meta.requestId,
      }))
      .addCase(updateProgress, (job, {payload}) => ({...job, ...payload}))
      .addMatcher(runRenderJob.settled, (job, action) =>
        action.meta.requestId === job.requestId
          ? {...job, ...getOutcome(action)}
          : job,
      ),
});

/** Returns the job to `idle`, and ignores the result of a job that is still running. */
export const {resetRenderJob} = renderJobSlice.actions;

/** Holds the one `RenderJob`. */
export const renderJobReducer = renderJobSlice.reducer;
