import {concatenateBytes} from '../formats/bytes';
import {renderImage} from './render-image';

const THUMBNAIL_OPTIONS = {width: 384, height: 384, passes: 12};

/**
 * @param {import('./worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {import('./job-control').JobControl} [control]
 * @returns {Promise<Uint8Array>} A square PNG.
 */
export async function renderThumbnail(workerPool, project, control) {
  const chunks = [];
  await renderImage(workerPool, project, {
    ...THUMBNAIL_OPTIONS,
    control,
    writeBytes: (bytes) => chunks.push(bytes),
  });
  return concatenateBytes(chunks);
}
