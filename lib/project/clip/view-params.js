import {applyAffine, createSimilarity} from '../../math/affine';
import {convertToRadians} from '../../math/scalar';
import {CAMERA_ID, COLORS_ID} from '../limits';

/** The fields of a `ParamDefinition` whose value is in degrees, relative to the project. */
export const ANGLE_DEFINITION = {
  range: {min: -3600, max: 3600},
  sliderRange: {min: -360, max: 360},
  isAngle: true,
  period: 360,
  getValue: () => 0,
  getDefaultDelta: () => 360,
};

const PAN_DEFINITION = {
  targetId: CAMERA_ID,
  range: {min: -100, max: 100},
  sliderRange: {min: -1, max: 1},
  getValue: () => 0,
  getDefaultDelta: () => 0.25,
};

/** `offset` is along the axes of the image, in units of its shorter side. */
function panCamera({cx, cy, zoom, rotation}, offset) {
  const angle = -convertToRadians(rotation);
  const {x, y} = applyAffine(
    createSimilarity({scale: 2 / zoom, angle, x: cx, y: cy}),
    offset,
  );
  return {cx: x, cy: y};
}

/**
 * The parameters of the Camera and Colors targets. Every value is relative to the project, so a
 * clip follows a new framing or palette shift. A pan precedes the zoom and the rotation, which
 * keeps its path straight.
 * @type {Record<string, import('./change-params').ParamDefinition>}
 */
export const VIEW_PARAM_DEFINITIONS = {
  cameraX: {
    ...PAN_DEFINITION,
    createFields: (camera, x) => panCamera(camera, {x, y: 0}),
  },
  cameraY: {
    ...PAN_DEFINITION,
    createFields: (camera, y) => panCamera(camera, {x: 0, y}),
  },
  zoom: {
    targetId: CAMERA_ID,
    range: {min: 0.01, max: 100},
    sliderRange: {min: 0.25, max: 16},
    isLogarithmic: true,
    getValue: () => 1,
    getDefaultDelta: () => 1,
    createFields: ({zoom}, factor) => ({zoom: zoom * factor}),
  },
  cameraRotation: {
    ...ANGLE_DEFINITION,
    targetId: CAMERA_ID,
    createFields: ({rotation}, degrees) => ({rotation: rotation + degrees}),
  },
  paletteShift: {
    targetId: COLORS_ID,
    range: {min: -10, max: 10},
    sliderRange: {min: -1, max: 1},
    period: 1,
    getValue: () => 0,
    getDefaultDelta: () => 1,
    createFields({paletteShift}, offset) {
      const sum = paletteShift + offset;
      return {paletteShift: sum - Math.floor(sum)};
    },
  },
};
