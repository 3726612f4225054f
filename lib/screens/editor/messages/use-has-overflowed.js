import {useCallback} from 'react';
import {shallowEqual, useSelector} from 'react-redux';

import {useIsScreenVisible, useJob, useServices} from '../../../hooks';
import {selectLastShapeEdit} from '../../../store/editor';

/** @returns {boolean} Whether the latest undo step moved much of the image out of view. */
export function useHasOverflowed() {
  const {renderer} = useServices();
  const isVisible = useIsScreenVisible();
  const edit = useSelector(selectLastShapeEdit, shallowEqual);
  const detectOverflow = useCallback(
    (signal) => renderer.detectOverflow(edit, signal),
    [edit, renderer],
  );
  return useJob(detectOverflow, edit !== null && isVisible).result ?? false;
}
