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
  try {
    await renderImage(workerPool, project, {
      ...options,
      writeBytes: (bytes) => file.appendFile(bytes),
    });
  } finally {
    await file.close();
  }
}
