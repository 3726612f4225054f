import {PixelRatio} from 'react-native';

/** A third pixel for each point needs 2.25 times the samples, and is hardly visible. */
const MAX_RENDER_SCALE = 2;

/** @returns {number} The pixels for each point of an image that is rendered for the screen. */
export const getRenderScale = () =>
  Math.min(PixelRatio.get(), MAX_RENDER_SCALE);
