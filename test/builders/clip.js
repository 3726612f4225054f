import {buildProject} from './project';

/** One full turn of the first Move. */
export const FULL_ROTATION = {
  targetId: 'move-1',
  param: 'rotation',
  from: 0,
  to: 360,
};

/**
 * Builds a project with a clip; by default `FULL_ROTATION` as an MP4 of 1 s at 15 fps.
 * @param {Partial<import('../../lib/project/types').Clip>} [clipFields]
 * @param {Partial<import('../../lib/project/types').Project>} [projectFields]
 * @returns {import('../../lib/project/types').Project}
 */
export function buildClipProject(clipFields, projectFields) {
  const clip = {
    changes: [FULL_ROTATION],
    durationSec: 1,
    fps: 15,
    format: 'mp4',
    ...clipFields,
  };
  return buildProject({...projectFields, clip});
}
