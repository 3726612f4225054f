import {shallowEqual, useSelector} from 'react-redux';

import {selectSelectedTargetId, selectTargetIds} from '../../../store/editor';

/** @returns {{moveIds: string[], moveId: string}} The selection of a sheet that edits only Moves. */
export function useMoveSelection() {
  return {
    moveIds: useSelector(selectTargetIds, shallowEqual),
    moveId: useSelector(selectSelectedTargetId),
  };
}
