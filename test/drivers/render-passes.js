import {renderFrameSync} from '../../lib/engine/frame-render';

/**
 * @param {import('../../lib/project/types').Project} project
 * @param {object} options Those of `renderFrameSync`, with `passes` in place of `sampleCount`.
 * @returns {import('../../lib/service-types').Frame}
 */
export function renderPasses(project, {passes, ...options}) {
  const sampleCount = options.width * options.height * passes;
  return renderFrameSync(project, {...options, sampleCount}).frame;
}
