export {planOutput} from './output-plan';
export {
  RENDER_ERRORS,
  renderJobReducer,
  resetRenderJob,
  runRenderJob,
  selectRenderJob,
} from './render-job-slice';
export {writeOutput} from './write-output';
