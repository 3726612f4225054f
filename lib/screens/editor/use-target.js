import {shallowEqual, useSelector} from 'react-redux';

import {getTargetAppearance} from '../../components';
import {
  selectBends,
  selectEditedAffine,
  selectProject,
} from '../../store/editor';

/** @returns {import('../../math/affine').Affine} The affine that the target's handles show. */
export function useEditedAffine(targetId) {
  return useSelector(
    (state) => selectEditedAffine(state, targetId),
    shallowEqual,
  );
}

/** @returns {import('../../project/types').Bend[]} */
export function useBends(targetId) {
  return useSelector((state) => selectBends(state, targetId), shallowEqual);
}

/** @returns {{text: string, color: string}} The target's mark. */
export function useTargetAppearance(targetId) {
  return useSelector(
    (state) => getTargetAppearance(selectProject(state), targetId),
    shallowEqual,
  );
}
