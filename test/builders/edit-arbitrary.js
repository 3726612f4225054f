import fc from 'fast-check';

import {BEND_DEFINITIONS, getBendDefinition} from '../../lib/engine/bends';
import {AFFINE_PROPERTIES} from '../../lib/project/affine-edits';
import {LIMITS} from '../../lib/project/limits';
import {insertStop, reverseStops} from '../../lib/project/stop-edits';
import {
  addBend,
  addLinkedMove,
  addMove,
  deleteMove,
  duplicateMove,
  removeBend,
  selectBends,
  selectEditedAffine,
  selectMoves,
  selectProject,
  selectTargetIds,
  setBendParameter,
  setLensEnabled,
  setPostTarget,
  updateBend,
  updateEditedAffine,
  updateMove,
  updateProject,
} from '../../lib/store/editor';

const createRangeArbitrary = (range) => fc.double({...range, noNaN: true});

const createFieldsArbitrary = (...names) =>
  fc.record(
    Object.fromEntries(
      names.map((name) => [name, createRangeArbitrary(LIMITS[name])]),
    ),
  );

/** Generates thunks that pick one of `selectSubjects(state)` and dispatch `createAction` for it. */
function createEditArbitrary(selectSubjects, valueArbitrary, createAction) {
  return fc
    .tuple(fc.nat(), valueArbitrary)
    .map(([index, value]) => (dispatch, getState) => {
      const subjects = selectSubjects(getState());
      if (subjects.length > 0) {
        dispatch(
          createAction(subjects[index % subjects.length], value, getState()),
        );
      }
    });
}

const selectMoveIds = (state) => selectMoves(state).map((move) => move.id);

const selectBendAddresses = (state) =>
  selectTargetIds(state).flatMap((targetId) =>
    selectBends(state, targetId).map((_, bendIndex) => ({targetId, bendIndex})),
  );

const selectParameterAddresses = (state) =>
  selectBendAddresses(state).flatMap((address) => {
    const {type} = selectBends(state, address.targetId)[address.bendIndex];
    return getBendDefinition(type).parameters.map(({name}) => ({
      ...address,
      name,
    }));
  });

const selectPalettes = (state) => [selectProject(state).palette];

const noValue = fc.constant(null);

const affineValueArbitrary = fc.record({
  property: fc.constantFrom(
    ...Object.values(AFFINE_PROPERTIES).flatMap(Object.values),
  ),
  value: createRangeArbitrary({min: 0, max: 10}),
});

const bendTypeArbitrary = fc.constantFrom(
  ...BEND_DEFINITIONS.map(({type}) => type),
);

/** Generates actions and thunks such as the Editor's controls dispatch. */
export const editArbitrary = fc.oneof(
  fc.constant(addMove()),
  fc.boolean().map(setLensEnabled),
  createFieldsArbitrary('gamma', 'brightness').map(updateProject),
  fc
    .record({
      symmetry: fc.integer(LIMITS.symmetry),
      symmetryMode: fc.constantFrom('iterated', 'plotted'),
      isMirrored: fc.boolean(),
    })
    .map(updateProject),
  createEditArbitrary(selectMoveIds, noValue, duplicateMove),
  createEditArbitrary(selectMoveIds, noValue, addLinkedMove),
  createEditArbitrary(selectMoveIds, noValue, deleteMove),
  createEditArbitrary(
    selectMoveIds,
    createFieldsArbitrary('weight', 'colorIndex', 'colorSpeed', 'opacity'),
    (moveId, fields) => updateMove({moveId, ...fields}),
  ),
  createEditArbitrary(selectTargetIds, noValue, setPostTarget),
  createEditArbitrary(
    selectTargetIds,
    affineValueArbitrary,
    (targetId, {property, value}, state) =>
      updateEditedAffine(
        targetId,
        property.setValue(selectEditedAffine(state, targetId), value),
      ),
  ),
  createEditArbitrary(selectTargetIds, bendTypeArbitrary, (targetId, type) =>
    addBend({targetId, type}),
  ),
  createEditArbitrary(selectBendAddresses, noValue, removeBend),
  createEditArbitrary(
    selectBendAddresses,
    createRangeArbitrary(LIMITS.bendAmount),
    (address, amount) => updateBend({...address, amount}),
  ),
  createEditArbitrary(
    selectParameterAddresses,
    createRangeArbitrary({min: -5, max: 5}),
    (address, value) => setBendParameter({...address, value}),
  ),
  createEditArbitrary(
    selectPalettes,
    createRangeArbitrary(LIMITS.stopPosition),
    ({name, stops}, position) =>
      updateProject({
        palette: {
          name,
          stops: reverseStops(insertStop(stops, position).stops, 0).stops,
        },
      }),
  ),
);
