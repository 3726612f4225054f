import {renderFrameSync} from '../../lib/engine/frame-render';
import {
  getMoveProbabilities,
  getTransitionWeight,
} from '../../lib/engine/transitions';
import {
  addLinkedMove,
  addMove,
  deleteMove,
  duplicateMove,
  selectMoves,
  selectProject,
  selectSelectedTargetId,
  toggleMoveVisibility,
  undoEdit,
  updateMove,
  updateTransitionWeight,
} from '../../lib/store/editor';
import {selectNotice} from '../../lib/store/notice-slice';
import {buildProject} from '../../test/builders/project';
import {createStoreWithProject} from '../../test/drivers/editor-store';
import {correlateFrames} from '../../test/reference/correlation';

/** Returns one row for each Move, with its transition weight to each Move. */
function getTransitionMatrix(store) {
  const moves = selectMoves(store.getState());
  return moves.map((move) =>
    moves.map((nextMove) => getTransitionWeight(move, nextMove)),
  );
}

/** Creates a store whose transition matrix is [[2, 3], [0, 1]]. */
function createStoreWithTransitions() {
  const project = buildProject({moveCount: 2});
  project.moves[0].transitionWeights = {'move-1': 2, 'move-2': 3};
  project.moves[1].transitionWeights = {'move-1': 0};
  return createStoreWithProject(project);
}

describe('deleteMove', () => {
  it.each([
    ['move-2', 'move-3'],
    ['move-3', 'move-2'],
  ])('of %s selects its neighbor %s', (moveId, expectedId) => {
    const store = createStoreWithProject();

    store.dispatch(deleteMove(moveId));

    expect(selectSelectedTargetId(store.getState())).toBe(expectedId);
  });

  it.each([
    [
      'move-2',
      'Deleted Move 2 and its 1 Animate change. Undo brings them back.',
    ],
    ['move-1', null],
  ])(
    'of %s reports the clip changes that it deletes',
    (moveId, expectedNotice) => {
      const changes = [
        {targetId: 'move-2', param: 'rotation', from: 0, to: 90},
      ];
      const store = createStoreWithProject(
        buildProject({clip: {changes, durationSec: 2, fps: 15, format: 'gif'}}),
      );

      store.dispatch(deleteMove(moveId));

      expect(selectNotice(store.getState())).toBe(expectedNotice);
    },
  );

  it('removes the transition weights that name the Move', () => {
    const store = createStoreWithTransitions();

    store.dispatch(deleteMove('move-2'));

    expect(selectMoves(store.getState())[0].transitionWeights).toEqual({
      'move-1': 2,
    });
  });
});

it('restores the opacity of a Move that is hidden and shown', () => {
  const store = createStoreWithProject();
  store.dispatch(updateMove({moveId: 'move-1', opacity: 0.4}));

  store.dispatch(toggleMoveVisibility('move-1'));
  store.dispatch(toggleMoveVisibility('move-1'));

  expect(selectMoves(store.getState())[0].opacity).toBe(0.4);
});

it('does not store a transition weight of 1', () => {
  const store = createStoreWithTransitions();

  store.dispatch(
    updateTransitionWeight({moveId: 'move-2', nextMoveId: 'move-1', weight: 1}),
  );

  expect(selectMoves(store.getState())[1].transitionWeights).toEqual({});
});

it('duplicates the transition weights from and to a Move', () => {
  const store = createStoreWithTransitions();

  store.dispatch(duplicateMove('move-1'));

  expect(getTransitionMatrix(store)).toEqual([
    [2, 3, 2],
    [0, 1, 0],
    [2, 3, 2],
  ]);
});

describe('a linked Move', () => {
  it('follows only its source, and continues as the source did', () => {
    const store = createStoreWithTransitions();

    store.dispatch(addLinkedMove('move-1'));

    expect(getTransitionMatrix(store)).toEqual([
      [0, 0, 1],
      [0, 1, 0],
      [2, 3, 0],
    ]);
  });

  it('is picked as often as its source', () => {
    const store = createStoreWithProject();
    store.dispatch(updateMove({moveId: 'move-1', weight: 2}));

    store.dispatch(addLinkedMove('move-1'));

    expect(getMoveProbabilities(selectMoves(store.getState()))).toEqual(
      [2, 1, 1, 2].map((count) => expect.closeTo(count / 6)),
    );
  });

  it('leaves the image as it is', () => {
    const store = createStoreWithProject();
    const renderFrame = () =>
      renderFrameSync(selectProject(store.getState()), {
        width: 64,
        height: 64,
        sampleCount: 2e5,
      }).frame;
    const originalFrame = renderFrame();

    store.dispatch(addLinkedMove('move-2'));

    expect(correlateFrames(originalFrame, renderFrame())).toBeGreaterThan(
      0.995,
    );
  });

  it('stays the only successor of its source when a Move is added', () => {
    const store = createStoreWithTransitions();
    store.dispatch(addLinkedMove('move-1'));

    store.dispatch(addMove());

    expect(getTransitionMatrix(store)[0]).toEqual([0, 0, 1, 0]);
  });

  it.each([
    ['deleted', deleteMove],
    ['undone', () => undoEdit()],
  ])('restores its source when it is %s', (_, createAction) => {
    const store = createStoreWithTransitions();
    const originalMoves = selectMoves(store.getState());
    store.dispatch(addLinkedMove('move-1'));

    store.dispatch(createAction(selectSelectedTargetId(store.getState())));

    expect(selectMoves(store.getState())).toEqual(originalMoves);
  });
});
