import {loadSettings} from './settings';

export const startApp = () => async (dispatch) => {
  await dispatch(loadSettings());
  return {hasRestoredProject: false};
};
