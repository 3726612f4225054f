const POSITION_FIELD = {
  range: {min: -1000, max: 1000},
  sliderRange: {min: -3, max: 3},
};

/** `NumberField` props for the properties of an affine or the camera. */
export const GEOMETRY_FIELDS = {
  positionX: {label: 'Left–right', ...POSITION_FIELD},
  positionY: {label: 'Up–down', ...POSITION_FIELD},
  rotation: {
    label: 'Rotation',
    range: {min: -360, max: 360},
    sliderRange: {min: -180, max: 180},
    format: {isAngle: true},
  },
  size: {
    label: 'Size',
    range: {min: 0, max: 1000},
    sliderRange: {min: 0.01, max: 10},
    isLogarithmic: true,
  },
};
