import {concatenateBytes} from '../formats/bytes';
import {renderImage} from './render-image';

const THUMBNAIL_OPTIONS = {width: 384, height: 384, passes: 12};

/**
 * @param {import('../workers/worker-pool').WorkerPool} workerPool
 * @param {import('../project/types').Project} project
 * @param {AbortSignal} [signal]
 * @returns {Promise<Uint8Array>} A square PNG.
 */
export async function renderThumbnail(workerPool, project, signal) {
  const chunks = [];
  await renderImage(workerPool, project, {
    ...THUMBNAIL_OPTIONS,
    signal,
    writeBytes: (bytes) => chunks.push(bytes),
  });
  return concatenateBytes(chunks);
}
