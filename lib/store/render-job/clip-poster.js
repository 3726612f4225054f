import {getFrameProject} from '../../project/clip';
import {scaleSize} from '../../renderer/image-size';
import {renderFrame} from '../../renderer/render-frame';

const POSTER_SCALE = 1 / 4;
const POSTER_PASSES = 2;

/**
 * Renders a draft of a clip's first frame, to show until that frame is complete.
 * @param {import('../../renderer/worker-pool').WorkerPool} workerPool
 * @param {import('./output-plan').RenderRequest} request Its `outputType` is `clip`.
 * @param {import('../../renderer/job-control').JobControl} control
 * @returns {Promise<import('../../service-types').Frame>}
 */
export function renderClipPoster(workerPool, request, control) {
  return renderFrame(workerPool, getFrameProject(request.project, 0), {
    ...scaleSize(request, POSTER_SCALE),
    passes: POSTER_PASSES,
    control,
  });
}
