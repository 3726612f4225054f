import {useEffect} from 'react';

import {useLiveRender} from '../../hooks';
import LiveImage from './LiveImage';
import RenderFailure from './RenderFailure';

/** Fills a parent whose `size` is known with a live render of `project`, under `children`. */
export default function LivePixels({
  project,
  size,
  isTransparent,
  isPaused,
  children,
}) {
  const {imageProps, status, showProject, retryRender} = useLiveRender(
    size,
    isTransparent,
    isPaused,
  );
  useEffect(() => showProject(project), [project, showProject]);
  return (
    <>
      <LiveImage {...imageProps} label={`Preview of ${project.name}`} />
      {status.phase === 'failed' ? (
        <RenderFailure onRetry={retryRender} />
      ) : (
        children
      )}
    </>
  );
}
