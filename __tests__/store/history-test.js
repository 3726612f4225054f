import {createSimilarity} from '../../lib/math/affine';
import {
  addMove,
  beginGesture,
  beginUndoScope,
  endGesture,
  endUndoScope,
  fitView,
  openProject,
  redoEdit,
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

describe('a camera move after Undo', () => {
  const camera = {cx: 0.1, cy: 0, zoom: 2, rotation: 0};

  function panAfterUndo() {
    const store = createStoreWithProject();
    store.dispatch(updateProject({gamma: 2}));
    store.dispatch(undoEdit());
    store.dispatch(beginGesture());
    store.dispatch(updateProject({camera: {...camera, cx: 0.05}}));
    store.dispatch(updateProject({camera}));
    store.dispatch(endGesture());
    return store;
  }

  it('keeps the redo step, which leaves the camera as it is', () => {
    const store = panAfterUndo();

    store.dispatch(redoEdit());

    expect(selectProject(store.getState())).toMatchObject({gamma: 2, camera});
  });

  it('is one undo step', () => {
    const store = panAfterUndo();

    store.dispatch(undoEdit());

    expect(selectProject(store.getState())).toEqual(buildProject());
  });
});

describe('an undo scope', () => {
  /** The outer history has one undo step and one redo step around a gamma of 2. */
  function createScopedStore() {
    const store = createStoreWithProject();
    store.dispatch(updateProject({gamma: 2}));
    store.dispatch(updateProject({gamma: 3}));
    store.dispatch(undoEdit());
    store.dispatch(beginUndoScope());
    return store;
  }

  it('does not reach the steps that precede it', () => {
    const state = createScopedStore().getState();

    expect(selectCanUndo(state)).toBe(false);
    expect(selectCanRedo(state)).toBe(false);
  });

  it('appends its steps to the outer history', () => {
    const store = createScopedStore();
    store.dispatch(updateProject({gamma: 4}));
    store.dispatch(updateProject({gamma: 5}));

    store.dispatch(endUndoScope());

    const gammas = [];
    while (selectCanUndo(store.getState())) {
      store.dispatch(undoEdit());
      gammas.push(selectProject(store.getState()).gamma);
    }
    expect(gammas).toEqual([4, 2, 1]);
  });

  it('keeps the outer redo steps if all of its edits were undone', () => {
    const store = createScopedStore();
    store.dispatch(updateProject({gamma: 4}));
    store.dispatch(undoEdit());

    store.dispatch(endUndoScope());
    store.dispatch(redoEdit());

    expect(selectProject(store.getState()).gamma).toBe(3);
  });

  it('ends when another project opens', () => {
    const store = createScopedStore();
    const project = buildProject({id: 'project-2'});
    store.dispatch(openProject(project));

    store.dispatch(endUndoScope());

    expect(selectProject(store.getState())).toBe(project);
  });
});
