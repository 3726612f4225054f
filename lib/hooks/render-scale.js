import {PixelRatio} from 'react-native';

import {scaleSize} from '../renderer/image-size';

/** A third pixel for each point needs 2.25 times the samples, and is hardly visible. */
const MAX_RENDER_SCALE = 2;

/** @returns {number} The pixels for each point of an image that is rendered for the screen. */
export const getRenderScale = () =>
  Math.min(PixelRatio.get(), MAX_RENDER_SCALE);

/**
 * @param {import('../engine/camera').Size} viewSize In points.
 * @param {number} maxPixelCount
 * @returns {import('../engine/camera').Size} The size in pixels of the image for that view.
 */
export function getRenderSize(viewSize, maxPixelCount) {
  const maxScale = Math.sqrt(
    maxPixelCount / (viewSize.width * viewSize.height),
  );
  return scaleSize(viewSize, Math.min(getRenderScale(), maxScale));
}
