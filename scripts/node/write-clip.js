import {appendFile, writeFile} from 'node:fs/promises';

import {createClipEncoder} from '../../lib/exporter/clip-encoder';
import {renderClip} from '../../lib/renderer/render-clip';

/**
 * Renders the clip of `project` to the GIF file `options.outputPath`, whatever the clip's format.
 * @param {import('../../lib/workers/worker-pool').WorkerPool} workerPool
 * @param {import('../../lib/project/types').Project} project Its `clip` is not null.
 * @param {{width: number, height: number, passes: number, outputPath: string}} options
 * @returns {Promise<void>}
 */
export function writeClip(workerPool, project, options) {
  const fileSystem = {writeBytes: writeFile, appendBytes: appendFile};
  return renderClip(
    workerPool,
    {...project, clip: {...project.clip, format: 'gif'}},
    {...options, clipEncoder: createClipEncoder({fileSystem})},
  );
}
