import {getFrameProject} from '../project/clip';
import {scaleSize} from '../renderer/image-size';
import {renderFrame} from '../renderer/render-frame';
import {compensatePasses} from './measure-output';
import {writeOutput} from './write-output';

/** Until a clip's first frame is complete, a draft at this fraction of its size is shown. */
const POSTER_SCALE = 1 / 4;
const POSTER_PASSES = 2;

/**
 * Runs `writeOutput` with the passes of `compensatePasses`. For a clip, `onPreview` first receives
 * a draft of the first frame.
 * @param {import('../app-services').AppServices} services
 * @param {import('./output-plan').RenderRequest} request Its `passes` are those of a quality level.
 * @param {Parameters<typeof writeOutput>[2]} options
 * @returns {ReturnType<typeof writeOutput>}
 */
export async function exportOutput(services, request, options) {
  const {workerPool, renderer} = services;
  const {signal, onPreview} = options;
  if (request.outputType === 'clip' && onPreview) {
    const poster = await renderFrame(
      workerPool,
      getFrameProject(request.project, 0),
      {...scaleSize(request, POSTER_SCALE), passes: POSTER_PASSES, signal},
    );
    onPreview(poster);
  }
  const compensatedRequest = await compensatePasses(renderer, request, signal);
  return writeOutput(services, compensatedRequest, options);
}
