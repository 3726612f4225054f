import {getBends} from '../../../../engine/transform';
import {findTarget} from '../../../../project/targets';
import {
  addBend,
  projectReducer,
  selectProject,
  setCurrentBend,
  updateProject,
} from '../../../../store/editor';

/**
 * Adds the bend `type` to a target and edits it, as one undo step.
 * @param {{targetId: string, type: string}} newBend
 * @param {(bendIndex: number) => object} createEdit Returns the action that edits the bend.
 */
export const editUnusedBend =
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
    const edit = createEdit(findBendIndex(projectWithBend));
    dispatch(updateProject(projectReducer(projectWithBend, edit)));
    dispatch(setCurrentBend({targetId, type}));
  };
