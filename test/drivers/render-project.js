import {PNG} from 'pngjs';

import {renderImage} from '../../lib/renderer/render-image';
import {createInProcessPool} from '../fakes/in-process-worker';

/**
 * Exports `project` through the app's image job.
 * @param {import('../../lib/project/types').Project} project
 * @param {object} options Those of `renderImage`, and `workerCount`.
 * @returns {Promise<Buffer>} The PNG file.
 */
export async function renderPng(project, {workerCount, ...options}) {
  const chunks = [];
  await renderImage(createInProcessPool(workerCount), project, {
    ...options,
    writeBytes: (bytes) => chunks.push(bytes),
  });
  return Buffer.concat(chunks);
}

/**
 * Decodes a PNG with an independent decoder.
 * @param {Uint8Array} bytes
 * @returns {import('../../lib/service-types').Frame}
 */
export function decodePng(bytes) {
  const {width, height, data} = PNG.sync.read(Buffer.from(bytes));
  return {width, height, pixels: new Uint8ClampedArray(data)};
}

/**
 * @param {import('../../lib/project/types').Project} project
 * @param {object} options Those of `renderPng`.
 * @returns {Promise<import('../../lib/service-types').Frame>} The pixels of the export.
 */
export async function renderProject(project, options) {
  return decodePng(await renderPng(project, options));
}
