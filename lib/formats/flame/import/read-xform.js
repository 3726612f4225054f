import {OPACITY_EXPONENT} from '../flam3-model';
import {readBends} from './read-bends';
import {reportXformFeatures} from './unsupported-features';

function readColorSpeed(reader) {
  if (reader.getText('color_type') === 'NONE') {
    return 0;
  }
  return reader.getNumber(
    'color_speed',
    (1 - reader.getNumber('symmetry')) / 2,
  );
}

function readOpacity(reader, dialect) {
  if (reader.getText('plotmode')?.toLowerCase() === 'off') {
    return 0;
  }
  const opacity = Math.max(0, reader.getNumber('opacity', 1));
  return dialect === 'flam3' ? opacity ** OPACITY_EXPONENT : opacity;
}

/**
 * @param {import('./attribute-reader').AttributeReader} reader Reads an `<xform>` or `<finalxform>`.
 * @param {number} index The index of the transform. Its parity is the default color.
 * @param {import('./flame-source').FlameSource} source
 * @returns {Omit<import('../symmetry-group').Xform, 'weight'>} Its `chaos` can have any length.
 */
export function readXform(reader, index, source) {
  const {dialect, addWarning} = source;
  reportXformFeatures(reader, addWarning);
  return {
    ...reader.getAffine('coefs'),
    chaos: reader.getNumbers('chaos'),
    colorIndex: reader.getNumber('color', index % 2),
    colorSpeed: readColorSpeed(reader),
    bends: readBends(reader, source),
    post: reader.getAffine('post'),
    opacity: readOpacity(reader, dialect),
  };
}
