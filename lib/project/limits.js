/** Version of the project JSON that this release writes. */
export const FILE_VERSION = 2;

/** The `targetId` that addresses the Lens. No Move has this id. */
export const LENS_ID = 'lens';

/** The further targets of a clip's changes. No Move has these ids. */
export const CAMERA_ID = 'camera';
export const COLORS_ID = 'colors';

/** The `createdAt` and `updatedAt` of a project that is not stored yet, or whose file has none. */
export const UNKNOWN_TIMESTAMP = new Date(0).toISOString();

/**
 * Inclusive bounds of the data model. The schema and the controls both read them.
 * @type {Record<string, import('../math/scalar').Range>}
 */
export const LIMITS = {
  nameLength: {min: 1, max: 60},
  moveCount: {min: 1, max: 12},
  bendCount: {min: 0, max: 4},
  weight: {min: 0.01, max: 10},
  colorIndex: {min: 0, max: 1},
  colorSpeed: {min: 0, max: 1},
  opacity: {min: 0, max: 1},
  transitionWeight: {min: 0, max: 10},
  bendAmount: {min: -2, max: 2},
  bendAmountScale: {min: 1, max: 1e9},
  symmetry: {min: 1, max: 12},
  stopCount: {min: 2, max: 32},
  stopPosition: {min: 0, max: 1},
  zoom: {min: 0.05, max: 100},
  gamma: {min: 1, max: 5},
  brightness: {min: 0.1, max: 10},
  contrast: {min: 0.5, max: 2},
  saturation: {min: 0, max: 2},
  bloom: {min: 0, max: 1},
  vignette: {min: 0, max: 1},
  paletteShift: {min: 0, max: 1},
  paletteRepeat: {min: 1, max: 8},
  paletteHue: {min: -180, max: 180},
  changeCount: {min: 0, max: 7},
  clipDuration: {min: 1, max: 20},
};

/**
 * Bounds the numbers that `LIMITS` leaves open, such as coefficients, so that a product of a few
 * of them is finite.
 */
export const MAX_MAGNITUDE = 1e30;

/** When a bend runs: before the sum of its target's bends, as a term of it, or after it. */
export const BEND_PHASES = ['pre', 'sum', 'post'];

/** Named levels of export quality, lowest first. */
export const QUALITY_LEVELS = ['draft', 'good', 'fine', 'best'];

/** Frame rates of a clip. */
export const CLIP_FRAME_RATES = [15, 24, 30];

/** Sizes of a clip, as `WIDTHxHEIGHT`. */
export const CLIP_SIZES = ['480x480', '720x720', '1080x1080', '1080x1920'];

/** Parameters that a clip can change. */
export const CHANGE_PARAMS = [
  'rotation',
  'direction',
  'positionX',
  'positionY',
  'size',
  'weight',
  'bendAmount',
  'zoom',
  'cameraRotation',
  'cameraX',
  'cameraY',
  'paletteShift',
];
