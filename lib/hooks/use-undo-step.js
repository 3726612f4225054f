import {useEffect, useMemo, useRef} from 'react';
import {useDispatch} from 'react-redux';

import {beginGesture, endGesture} from '../store/editor';

/**
 * @returns {{beginUndoStep: () => void, endUndoStep: () => void}} The edits between the two calls
 *   form one undo step. Unmounting ends an open step.
 */
export function useUndoStep() {
  const dispatch = useDispatch();
  const isOpenRef = useRef(false);
  const undoStep = useMemo(
    () => ({
      beginUndoStep() {
        isOpenRef.current = true;
        dispatch(beginGesture());
      },
      endUndoStep() {
        if (isOpenRef.current) {
          isOpenRef.current = false;
          dispatch(endGesture());
        }
      },
    }),
    [dispatch],
  );
  useEffect(() => undoStep.endUndoStep, [undoStep]);
  return undoStep;
}
