import {useMemo} from 'react';
import {useDispatch} from 'react-redux';

import {createTaskQueue} from '../../storage/task-queue';
import {refreshThumbnail} from '../../store/library';

/**
 * @returns {(id: string, control: import('../../renderer/job-control').JobControl) =>
 *   Promise<import('../../storage/thumbnail-files').Thumbnail | null>} Runs `refreshThumbnail` for
 *   one project at a time, because each render uses every worker.
 */
export function useThumbnailQueue() {
  const dispatch = useDispatch();
  return useMemo(() => {
    const serializeCalls = createTaskQueue();
    return serializeCalls((id, control) =>
      dispatch(refreshThumbnail(id, control)),
    );
  }, [dispatch]);
}
