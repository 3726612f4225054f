import {getBends} from '../../../../engine/transform';
import {findTarget} from '../../../../project/targets';
import {
  addBend,
  projectReducer,
  selectProject,
  setCurrentBend,
  updateProject,
} from '../../../../store/editor';
import {selectSettings, updateSettings} from '../../../../store/settings';

/** More than the list shows, since it omits the bends that the target uses. */
const MAX_STORED_TYPE_COUNT = 8;

const addRecentBendType = (type) => (dispatch, getState) => {
  const {recentBendTypes} = selectSettings(getState());
  const types = Array.from(new Set([type, ...recentBendTypes]));
  dispatch(
    updateSettings({recentBendTypes: types.slice(0, MAX_STORED_TYPE_COUNT)}),
  );
};

/**
 * Adds the bend `type` to a target, makes it the target's current bend, and records it as recent.
 * @param {{targetId: string, type: string}} newBend
 * @param {(bendIndex: number) => object} [createEdit] Returns an action that edits the new bend in
 *   the same undo step.
 */
export const addCurrentBend =
  ({targetId, type}, createEdit) =>
  (dispatch, getState) => {
    const findBendIndex = (project) =>
      getBends(findTarget(project, targetId)).findIndex(
        (bend) => bend.type === type,
      );
    const project = selectProject(getState());
    // A drag can report again before its first change has been rendered.
    const projectWithBend =
      findBendIndex(project) === -1
        ? projectReducer(project, addBend({targetId, type}))
        : project;
    const edit = createEdit?.(findBendIndex(projectWithBend));
    dispatch(
      updateProject(
        edit ? projectReducer(projectWithBend, edit) : projectWithBend,
      ),
    );
    dispatch(setCurrentBend({targetId, type}));
    dispatch(addRecentBendType(type));
  };
