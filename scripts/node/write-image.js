import {open} from 'node:fs/promises';

import {renderImage} from '../../lib/renderer/render-image';

/**
 * Renders `project` to the PNG file `options.outputPath`.
 * @param {import('../../lib/workers/worker-pool').WorkerPool} workerPool
 * @param {import('../../lib/project/types').Project} project
 * @param {object} options Those of `renderImage`, with `outputPath` in place of `writeBytes`.
 * @returns {Promise<void>}
 */
export async function writeImage(
  workerPool,
  project,
  {outputPath, ...options},
) {
  const file = await open(outputPath, 'w');
  // One worker compresses all rows. V8 would compile the compressor again on each other thread,
  // which takes longer than compressing a megapixel.
  const compressor = workerPool.openSession(options.signal);
  try {
    await renderImage(workerPool, project, {
      ...options,
      compressor,
      writeBytes: (bytes) => file.appendFile(bytes),
    });
  } finally {
    compressor.close();
    await file.close();
  }
}
