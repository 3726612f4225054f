import {useLayoutEffect} from 'react';
import {useDispatch} from 'react-redux';

import {setPreviewEdits} from '../../store/editor';

/**
 * Shows the open project with `edits` applied on the canvas, without editing or saving it.
 * @param {object[] | null} edits Memoized edit actions of the project slice, or `null` for none.
 *   Only one mounted component may call this hook.
 */
export function usePreviewEdits(edits) {
  const dispatch = useDispatch();
  useLayoutEffect(() => {
    dispatch(setPreviewEdits(edits));
  }, [dispatch, edits]);
  // A cleanup in the effect above would render the unedited project between two previews.
  useLayoutEffect(
    () => () => {
      dispatch(setPreviewEdits(null));
    },
    [dispatch],
  );
}
