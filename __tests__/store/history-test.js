import {createSimilarity} from '../../lib/math/affine';
import {
  addMove,
  beginGesture,
  endGesture,
  fitView,
  openProject,
  selectCanRedo,
  selectCanUndo,
  selectMoves,
  selectProject,
  setOpenSheet,
  setSelectedTarget,
  undoEdit,
  updateEditedAffine,
  updateProject,
} from '../../lib/store/editor';
import {buildProject} from '../../test/builders/project';
import {createStoreWithProject} from '../../test/drivers/editor-store';

describe('undo', () => {
  function dragGamma({dispatch}, values) {
    dispatch(beginGesture());
    values.forEach((gamma) => dispatch(updateProject({gamma})));
    dispatch(endGesture());
  }

  it('treats each gesture as one step', () => {
    const store = createStoreWithProject();
    dragGamma(store, [2, 3]);
    dragGamma(store, [4, 5]);

    store.dispatch(undoEdit());

    expect(selectProject(store.getState()).gamma).toBe(3);
  });

  it('keeps 100 snapshots', () => {
    const store = createStoreWithProject();
    for (let x = 1; x <= 130; x++) {
      store.dispatch(updateEditedAffine('move-1', createSimilarity({x})));
    }

    while (selectCanUndo(store.getState())) {
      store.dispatch(undoEdit());
    }

    expect(selectMoves(store.getState())[0].c).toBe(30);
  });

  it('cannot be redone after another edit', () => {
    const store = createStoreWithProject();
    store.dispatch(updateProject({gamma: 2}));
    store.dispatch(undoEdit());

    store.dispatch(updateProject({gamma: 3}));

    expect(selectCanRedo(store.getState())).toBe(false);
  });

  it.each([
    ['a selection', setSelectedTarget('move-2')],
    ['an opened sheet', setOpenSheet('bends')],
    ['an edit that changes nothing', updateProject({gamma: 1})],
  ])('has no step for %s', (_, action) => {
    const store = createStoreWithProject();

    store.dispatch(action);

    expect(selectCanUndo(store.getState())).toBe(false);
  });

  it('has no step for fitting a view that is already fitted', async () => {
    const store = createStoreWithProject();
    await store.dispatch(fitView());
    await store.dispatch(fitView());

    store.dispatch(undoEdit());

    expect(selectProject(store.getState())).toEqual(buildProject());
  });

  it("does not reach into the previous project's history", () => {
    const store = createStoreWithProject();
    store.dispatch(addMove());

    store.dispatch(openProject(buildProject({id: 'project-2'})));

    expect(selectCanUndo(store.getState())).toBe(false);
  });
});
