import {useEffect} from 'react';

import {useLiveRender} from '../../hooks';
import LabelledPixels from './LabelledPixels';
import RenderFailure from './RenderFailure';

/** Fills a parent whose `size` is known with a live render of `project`, under `children`. */
export default function LivePixels({project, size, isTransparent, children}) {
  const {pixelViewRef, status, showProject, retryRender} = useLiveRender(
    size,
    isTransparent,
  );
  useEffect(() => showProject(project), [project, showProject]);
  return (
    <>
      <LabelledPixels ref={pixelViewRef} label={`Preview of ${project.name}`} />
      {status.phase === 'failed' ? (
        <RenderFailure onRetry={retryRender} />
      ) : (
        children
      )}
    </>
  );
}
