import {useMemo} from 'react';

import {LivePixels} from '../../components';
import {createHandleView} from '../../components/handles';
import {useIsScreenVisible} from '../../hooks';
import {zoomOutToPoints} from '../../project/camera-edits';
import TraceCanvas from './TraceCanvas';

/**
 * The image of `project`, and over it the animation of `step` once there is a `trace`. It zooms
 * out for a step whose segments leave the view.
 */
export default function TraceImage({project, trace, step, size, isPlaying}) {
  const isVisible = useIsScreenVisible();
  const segments = trace && step.getSegments?.(trace);
  const framedProject = useMemo(() => {
    const points = (segments ?? []).flatMap(({from, to}) => [from, to]);
    return {...project, camera: zoomOutToPoints(project.camera, points)};
  }, [project, segments]);
  const view = useMemo(
    () => createHandleView(framedProject.camera, size),
    [framedProject.camera, size],
  );
  return (
    <LivePixels project={framedProject} size={size}>
      {trace && (
        <TraceCanvas
          key={step.title}
          project={project}
          targetId={step.targetId}
          segments={segments}
          samples={trace.samples}
          view={view}
          isPlaying={isPlaying && isVisible}
        />
      )}
    </LivePixels>
  );
}
