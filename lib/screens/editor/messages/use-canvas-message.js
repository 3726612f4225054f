import {useSelector} from 'react-redux';

import {selectHasSaveFailed} from '../../../store/autosave';
import {selectDisplayedProject, selectProject} from '../../../store/editor';
import {useHasOverflowed} from './use-has-overflowed';
import {useHints} from './use-hints';

const selectIsPreviewing = (state) =>
  selectDisplayedProject(state) !== selectProject(state);

/**
 * @typedef {object} CanvasMessage
 * @property {'saveFailure' | 'renderFailure' | 'coverage' | 'hint'} type
 * @property {string} [coverage] Any coverage but `normal`.
 * @property {object} [hint] The props of a `Banner`.
 */

/**
 * @param {import('../../../renderer/live').LiveStatus} status
 * @param {boolean} canShowHint
 * @returns {CanvasMessage | null} The most urgent message.
 */
export function useCanvasMessage(status, canShowHint) {
  const hasSaveFailed = useSelector(selectHasSaveFailed);
  const isPreviewing = useSelector(selectIsPreviewing);
  const hasOverflowed = useHasOverflowed();
  const hint = useHints();
  const coverage =
    status.coverage === 'normal' && hasOverflowed
      ? 'overflowed'
      : status.coverage;
  if (hasSaveFailed) {
    return {type: 'saveFailure'};
  }
  if (status.phase === 'failed') {
    return {type: 'renderFailure'};
  }
  // Undo and Fit act on the project, so they cannot correct the coverage of a preview.
  if (coverage !== 'normal' && !isPreviewing) {
    return {type: 'coverage', coverage};
  }
  return hint && canShowHint ? {type: 'hint', hint} : null;
}
