import {shallowEqual, useSelector} from 'react-redux';

import {selectMoves, selectSelectedTargetId} from '../../../store/editor';

const selectMoveIds = (state) => selectMoves(state).map((move) => move.id);

/**
 * The selection of a sheet that edits only Moves. A closing sheet is still mounted when the
 * store's selection returns to the Lens.
 * @returns {{moveIds: string[], moveId: string}} `moveId` is the selected Move, or else the first.
 */
export function useMoveSelection() {
  const moveIds = useSelector(selectMoveIds, shallowEqual);
  const targetId = useSelector(selectSelectedTargetId);
  return {moveIds, moveId: moveIds.includes(targetId) ? targetId : moveIds[0]};
}
