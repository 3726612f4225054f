import {findVariation, getBaseName} from './variation-names';

const DEPTH_ONLY_PATTERN =
  /^(flatten|zblur|zcone|zscale|ztranslate|inflatez_\d)(_wf)?$/;

/** These keep a z of 0. */
const DEPTH_SCALING_PATTERN = /^(flatten|zscale)/;

/**
 * @param {string} name A lower-case variation name.
 * @returns {boolean} Whether the variation changes only z, which a view from above does not show.
 */
export function isDepthOnlyVariation(name) {
  return DEPTH_ONLY_PATTERN.test(getBaseName(name));
}

/**
 * @param {import('./attribute-reader').AttributeReader} reader Reads an `<xform>`.
 * @returns {boolean} Whether it moves points off the plane z = 0 in a 3D editor.
 */
export function createsDepth(reader) {
  const isActive = (name) =>
    reader.isNumber(name) && reader.getNumber(name) !== 0;
  const isDepthSource = (name) =>
    isDepthOnlyVariation(name)
      ? !DEPTH_SCALING_PATTERN.test(getBaseName(name))
      : findVariation(name, reader)?.createsDepth;
  return (
    !['flatten', 'post_flatten'].some(isActive) &&
    reader.names.some((name) => isActive(name) && isDepthSource(name))
  );
}
