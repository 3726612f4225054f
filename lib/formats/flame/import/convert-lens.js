import {extractAffine} from '../../../math/affine';
import {createLens} from '../../../project/create-project';
import {limitBends} from './limit-bends';
import {readXform} from './read-xform';
import {IMPORT_WARNINGS} from './warnings';

/** @typedef {{colorIndex: number, colorSpeed: number}} ColorMap */

/** @type {ColorMap} */
const IDENTITY_COLOR_MAP = {colorIndex: 0, colorSpeed: 0};

/**
 * Converts the `<finalxform>`.
 * @param {import('./flame-source').FlameSource} source
 * @returns {{lens: import('../../../project/types').Lens | null, finalColorMap: ColorMap}} A
 *   Lens has no color, so `finalColorMap` has to be applied to the palette.
 */
export function convertLens(source) {
  const {getChildren, dialect, addWarning} = source;
  const [reader, ...otherReaders] = getChildren('finalxform');
  if (!reader) {
    return {lens: null, finalColorMap: IDENTITY_COLOR_MAP};
  }
  if (otherReaders.length > 0) {
    addWarning(IMPORT_WARNINGS.finalTransformCount);
  }
  const xform = readXform(reader, 0, source);
  // The opacity of a final transform is the probability that it applies.
  if (xform.opacity < 1) {
    addWarning(IMPORT_WARNINGS.omittedSetting, 'opacity for the Lens');
  }
  const enabled = reader.getNumber('enabled', 1) !== 0 && xform.opacity > 0;
  const {bends, post} = limitBends(xform, 1, addWarning);
  // JWildfire's final transforms change the color only if they name a coloring mode.
  const changesColor =
    enabled && (dialect !== 'jwildfire' || reader.names.includes('color_type'));
  return {
    lens: createLens({
      ...extractAffine(xform),
      enabled,
      bend: bends[0],
      post,
    }),
    finalColorMap: changesColor ? xform : IDENTITY_COLOR_MAP,
  };
}
