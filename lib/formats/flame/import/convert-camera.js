import {createSimilarity} from '../../../math/affine';
import {clampToRange, convertToDegrees} from '../../../math/scalar';
import {createLens} from '../../../project/create-project';
import {LIMITS} from '../../../project/limits';
import {assertWellFormed} from '../../assertions';
import {appendPostAffine} from '../symmetry-group';

const DEFAULT_SIZE = [100, 100];
const DEFAULT_PIXELS_PER_UNIT = 50;

/** Beyond these zooms, doubles cannot tell the pixels apart. */
const VALID_ZOOM_RANGE = {min: 1e-12, max: 1e12};

function readZoom(reader) {
  const [width, height] = reader.getNumbers('size', DEFAULT_SIZE);
  const pixelsPerUnit =
    reader.getNumber('scale', DEFAULT_PIXELS_PER_UNIT) *
    2 ** reader.getNumber('zoom') *
    reader.getNumber('cam_zoom', 1);
  const zoom = (2 * pixelsPerUnit) / Math.min(width, height);
  assertWellFormed(
    zoom >= VALID_ZOOM_RANGE.min && zoom <= VALID_ZOOM_RANGE.max,
    `size, scale and zoom must give a zoom from ${VALID_ZOOM_RANGE.min} to ${VALID_ZOOM_RANGE.max}, got ${zoom}`,
  );
  return zoom;
}

/**
 * Apophysis also writes `angle`, in radians and with the opposite sign. Subtracting from 0 avoids
 * the -0 that negation gives.
 */
function readRotation(reader) {
  return reader.getNumber(
    'rotate',
    0 - convertToDegrees(reader.getNumber('angle')),
  );
}

/**
 * Maps the shorter side of the flame's image to ours. The part of a zoom that is beyond
 * `LIMITS.zoom` becomes a scale in the post transform of the Lens.
 * @param {import('./attribute-reader').AttributeReader} reader Reads the `<flame>`.
 * @param {import('../../../project/types').Lens | null} lens
 * @returns {Pick<import('../../../project/types').Project, 'camera' | 'lens'>}
 */
export function convertCamera(reader, lens) {
  const [x, y] = reader.getNumbers('center', [0, 0]);
  const flameZoom = readZoom(reader);
  const zoom = clampToRange(flameZoom, LIMITS.zoom);
  const scale = flameZoom / zoom;
  return {
    camera: {
      cx: x * scale,
      cy: y * scale,
      zoom,
      rotation: readRotation(reader),
    },
    lens:
      scale === 1
        ? lens
        : appendPostAffine(
            lens?.enabled ? lens : createLens(),
            createSimilarity({scale}),
          ),
  };
}
