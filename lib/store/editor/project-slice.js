import {createSlice} from '@reduxjs/toolkit';

import {createBend, getBendDefinition} from '../../engine/bends';
import {getBends} from '../../engine/transform';
import {extractAffine, isIdentityAffine} from '../../math/affine';
import {appendBend} from '../../project/bend-edits';
import {createLens} from '../../project/create-project';
import {LENS_ID} from '../../project/limits';
import {findTarget} from '../../project/targets';

function findBend(project, {targetId, bendIndex}) {
  const target = findTarget(project, targetId);
  return target && getBends(target)[bendIndex];
}

const projectSlice = createSlice({
  name: 'project',
  initialState: null,
  reducers: {
    updateProject(project, {payload: fields}) {
      Object.assign(project, fields);
    },
    updateMove(project, {payload: {moveId, ...fields}}) {
      const move = findTarget(project, moveId);
      if (move) {
        Object.assign(move, fields);
      }
    },
    setTargetAffine(project, {payload: {targetId, isPost, affine}}) {
      const target = findTarget(project, targetId);
      if (!target) {
        return;
      }
      if (isPost) {
        target.post = isIdentityAffine(affine) ? null : extractAffine(affine);
      } else {
        Object.assign(target, extractAffine(affine));
      }
    },
    addBend(project, {payload: {targetId, type}}) {
      const target = findTarget(project, targetId);
      if (!target) {
        return;
      }
      if (targetId === LENS_ID) {
        // The Lens has one bend, so a summed offset would erase the image.
        const phase = getBendDefinition(type).isOffset ? 'pre' : 'sum';
        target.bend = {...createBend(type), phase};
      } else {
        target.bends = appendBend(target.bends, type);
      }
    },
    removeBend(project, {payload: {targetId, bendIndex}}) {
      if (targetId === LENS_ID) {
        project.lens.bend = null;
      } else {
        findTarget(project, targetId).bends.splice(bendIndex, 1);
      }
    },
    updateBend(project, {payload: {targetId, bendIndex, ...fields}}) {
      const bend = findBend(project, {targetId, bendIndex});
      if (bend) {
        Object.assign(bend, fields);
      }
    },
    setBendParameter(project, {payload: {name, value, ...address}}) {
      const bend = findBend(project, address);
      if (bend) {
        bend.params[name] = value;
      }
    },
    setLensEnabled(project, {payload: isEnabled}) {
      project.lens ??= createLens();
      project.lens.enabled = isEnabled;
    },
  },
});

/**
 * The edits of the open project. The controls keep payload values within `LIMITS`. The edits that
 * a drag or a preview repeats ignore a missing target, which Delete or Undo can remove meanwhile.
 */
export const {
  addBend,
  removeBend,
  setBendParameter,
  setTargetAffine,
  setLensEnabled,
  updateBend,
  updateMove,
  updateProject,
} = projectSlice.actions;

/** Whether `action` is one of the edits above. */
export const isProjectEdit = (action) =>
  action.type.startsWith(`${projectSlice.name}/`);

/** Applies an edit to one snapshot; `historyReducer` wraps it. */
export const projectReducer = projectSlice.reducer;
