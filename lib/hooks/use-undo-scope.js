import {useLayoutEffect} from 'react';
import {useDispatch} from 'react-redux';

import {beginUndoScope, endUndoScope} from '../store/editor';

/**
 * While the calling screen is mounted, undo and redo reach only the edits made since it opened.
 * Its undo steps join the Editor's when it unmounts.
 */
export function useUndoScope() {
  const dispatch = useDispatch();
  useLayoutEffect(() => {
    dispatch(beginUndoScope());
    return () => {
      dispatch(endUndoScope());
    };
  }, [dispatch]);
}
