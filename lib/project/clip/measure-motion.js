import tinycolor from 'tinycolor2';

import {renderFrameSync} from '../../engine/frame-render';
import {getFrameProject} from './interpolation';
import {DEFAULT_CLIP} from './starters';

const FRAME_OPTIONS = {width: 24, height: 24, sampleCount: 8192};

/**
 * Frames of the 96 of `DEFAULT_CLIP`: three adjacent ones, an adjacent pair, then two others. Their
 * spacing is uneven, so that a symmetric image does not look the same in all of them.
 */
const FRAME_INDICES = [0, 1, 95, 43, 44, 19, 71];

/** A step between adjacent frames flickers if it exceeds both this and half of `distance`. */
const MAX_STEP_DISTANCE = 0.2;

/** A frame with less of the first frame's content has scattered or collapsed. */
const MIN_CONTENT_FRACTION = 0.45;

/** A frame with less of the first frame's contrast between adjacent pixels has become a fog. */
const MIN_CONTRAST_FRACTION = 0.6;

/** Sums the absolute differences of all channels. A shorter `otherPixels` is repeated. */
function sumDifferences(pixels, otherPixels) {
  let sum = 0;
  for (let index = 0; index < pixels.length; index++) {
    sum += Math.abs(pixels[index] - otherPixels[index % otherPixels.length]);
  }
  return sum;
}

/**
 * Renders a few tiny frames of a loop of `change`, and compares them.
 * @param {import('../types').Project} project
 * @param {import('../types').Change} change
 * @returns {{distance: number, isSteady: boolean}} `distance` is the largest difference from
 *   the first frame, relative to a frame's content, which is its difference from the background.
 *   `isSteady` is false if the image flickers, fades away or blurs.
 */
export function measureMotion(project, change) {
  const clip = {...DEFAULT_CLIP, changes: [change], loopMode: 'seamless'};
  const {r, g, b} = tinycolor(project.background).toRgb();
  const frames = FRAME_INDICES.map((frameIndex) => {
    const still = getFrameProject({...project, clip}, frameIndex);
    const {pixels} = renderFrameSync(still, FRAME_OPTIONS).frame;
    return {
      pixels,
      content: sumDifferences(pixels, [r, g, b, 255]),
      contrast: sumDifferences(pixels.subarray(4), pixels),
    };
  });
  const getDistance = (first, second) =>
    sumDifferences(first.pixels, second.pixels) /
    Math.max(first.content, second.content, 1);
  const distance = Math.max(
    ...frames.map((frame) => getDistance(frames[0], frame)),
  );
  const stepDistance = Math.max(
    getDistance(frames[0], frames[1]),
    getDistance(frames[0], frames[2]),
    getDistance(frames[3], frames[4]),
  );
  const minContent = MIN_CONTENT_FRACTION * frames[0].content;
  const minContrast = MIN_CONTRAST_FRACTION * frames[0].contrast;
  return {
    distance,
    isSteady:
      stepDistance <= Math.max(MAX_STEP_DISTANCE, distance / 2) &&
      frames.every(
        ({content, contrast}) =>
          content >= minContent && contrast >= minContrast,
      ),
  };
}
