import fc from 'fast-check';

import {sampleImage} from '../../lib/engine/frame-render';
import {projectSchema} from '../../lib/project/schema';
import {
  historyReducer,
  redoEdit,
  selectProject,
  undoEdit,
} from '../../lib/store/editor';
import {editArbitrary} from '../../test/builders/edit-arbitrary';
import {buildProject} from '../../test/builders/project';
import {createStoreWithProject} from '../../test/drivers/editor-store';

const SMALL_IMAGE = {width: 24, height: 24, sampleCount: 2000};

describe('after any sequence of edits', () => {
  const MAX_EDIT_COUNT = 60;
  let editedStates;

  beforeAll(() => {
    const sequences = fc.sample(
      fc.array(editArbitrary, {maxLength: MAX_EDIT_COUNT, size: 'max'}),
      {seed: 1, numRuns: 60},
    );
    editedStates = sequences.map((edits) => {
      const store = createStoreWithProject();
      edits.forEach((edit) => store.dispatch(edit));
      return store.getState();
    });
  });

  /** Returns `state` after enough repeats of `action` to reach the end of its history. */
  const repeatAction = (state, action) => ({
    ...state,
    history: Array(MAX_EDIT_COUNT)
      .fill(action)
      .reduce(historyReducer, state.history),
  });

  it('the project is valid', () => {
    for (const state of editedStates) {
      expect(
        projectSchema.safeParse(selectProject(state)).error,
      ).toBeUndefined();
    }
  });

  it('the project renders', () => {
    for (const state of editedStates) {
      const {exposure} = sampleImage(selectProject(state), SMALL_IMAGE);

      expect(exposure.countScale).toBeGreaterThan(0);
    }
  });

  it('undo restores the original project', () => {
    for (const state of editedStates) {
      const undoneState = repeatAction(state, undoEdit());

      expect(selectProject(undoneState)).toEqual(buildProject());
    }
  });

  it('redo restores the edited project', () => {
    for (const state of editedStates) {
      const undoneState = repeatAction(state, undoEdit());

      const redoneState = repeatAction(undoneState, redoEdit());

      expect(selectProject(redoneState)).toBe(selectProject(state));
    }
  });
});
