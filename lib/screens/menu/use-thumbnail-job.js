import pLimit from 'p-limit';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {useJob} from '../../hooks';
import {refreshThumbnail} from '../../store/library';

/** Renders one thumbnail at a time, because each render uses every worker. */
const runSerially = pLimit(1);

/**
 * Renders and stores the thumbnail of `entry` while `isEnabled`, and again when `entry` changes.
 * @param {import('../../storage/project-store').LibraryEntry | undefined} entry
 * @param {boolean} isEnabled Requires an `entry`.
 * @returns {{hasFailed: boolean}}
 */
export function useThumbnailJob(entry, isEnabled) {
  const dispatch = useDispatch();
  const renderThumbnail = useCallback(
    (signal) =>
      runSerially(() => dispatch(refreshThumbnail(entry.project.id, signal))),
    [dispatch, entry],
  );
  const {result} = useJob(renderThumbnail, isEnabled);
  return {hasFailed: result === null};
}
