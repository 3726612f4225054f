import fc from 'fast-check';

import {BEND_DEFINITIONS} from '../../lib/engine/bends';
import {
  BEND_PHASES,
  CHANGE_PARAMS,
  CLIP_FRAME_RATES,
  CLIP_SIZES,
  FILE_VERSION,
  LENS_ID,
  LIMITS,
  MAX_MAGNITUDE,
  QUALITY_LEVELS,
} from '../../lib/project/limits';
import {isBlankName} from '../../lib/project/names';

/** Adding 0 turns -0, which JSON cannot represent, into 0. */
const createNumberArbitrary = ({
  min = -MAX_MAGNITUDE,
  max = MAX_MAGNITUDE,
} = {}) => fc.double({min, max, noNaN: true}).map((value) => value + 0);

const createArrayArbitrary = (itemArbitrary, {min, max}) =>
  fc.array(itemArbitrary, {minLength: min, maxLength: max, size: 'max'});

const colorArbitrary = fc
  .nat(0xffffff)
  .map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);

const nameArbitrary = fc
  .string({unit: 'binary', maxLength: LIMITS.nameLength.max, size: 'max'})
  .map((name) => name.trim())
  .filter((name) => !isBlankName(name));

const timestampArbitrary = fc
  .date({min: new Date(0), max: new Date('2999-12-31'), noInvalidDate: true})
  .map((date) => date.toISOString());

const affineFields = Object.fromEntries(
  Array.from('abcdef', (name) => [name, createNumberArbitrary()]),
);

const postArbitrary = fc.option(fc.record(affineFields));

const bendArbitrary = fc.oneof(
  ...BEND_DEFINITIONS.map(({type, parameters}) =>
    fc.record({
      type: fc.constant(type),
      amount: createNumberArbitrary(LIMITS.bendAmount),
      phase: fc.constantFrom(...BEND_PHASES),
      params: fc.record(
        Object.fromEntries(
          parameters.map((parameter) => [
            parameter.name,
            createNumberArbitrary(parameter),
          ]),
        ),
      ),
    }),
  ),
);

const movesArbitrary = createArrayArbitrary(
  fc.record({
    ...affineFields,
    weight: createNumberArbitrary(LIMITS.weight),
    colorIndex: createNumberArbitrary(LIMITS.colorIndex),
    colorSpeed: createNumberArbitrary(LIMITS.colorSpeed),
    bends: createArrayArbitrary(bendArbitrary, LIMITS.bendCount),
    post: postArbitrary,
    opacity: createNumberArbitrary(LIMITS.opacity),
    transitionWeights: fc.record(
      {'move-1': createNumberArbitrary(LIMITS.transitionWeight)},
      {requiredKeys: []},
    ),
  }),
  LIMITS.moveCount,
).map((moves) =>
  moves.map((move, index) => ({...move, id: `move-${index + 1}`})),
);

const lensArbitrary = fc.record({
  ...affineFields,
  enabled: fc.boolean(),
  bend: fc.option(bendArbitrary),
  post: postArbitrary,
});

const innerStopsArbitrary = createArrayArbitrary(
  fc.record({
    pos: createNumberArbitrary(LIMITS.stopPosition),
    color: colorArbitrary,
  }),
  {min: 0, max: LIMITS.stopCount.max - 2},
);

const stopsArbitrary = fc
  .tuple(colorArbitrary, innerStopsArbitrary, colorArbitrary)
  .map(([firstColor, innerStops, lastColor]) => [
    {pos: 0, color: firstColor},
    ...[...innerStops].sort((first, second) => first.pos - second.pos),
    {pos: 1, color: lastColor},
  ]);

const clipArbitrary = fc.record({
  changes: createArrayArbitrary(
    fc.record({
      targetId: fc.constantFrom('move-1', LENS_ID),
      param: fc.constantFrom(...CHANGE_PARAMS),
      from: createNumberArbitrary(),
      to: createNumberArbitrary(),
      baseValue: createNumberArbitrary(),
    }),
    LIMITS.changeCount,
  ),
  durationSec: createNumberArbitrary(LIMITS.clipDuration),
  fps: fc.constantFrom(...CLIP_FRAME_RATES),
  format: fc.constantFrom('gif', 'mp4'),
  size: fc.constantFrom(...CLIP_SIZES),
  quality: fc.constantFrom(...QUALITY_LEVELS),
  loopMode: fc.constantFrom('restart', 'alternate'),
});

const cameraArbitrary = fc.record({
  cx: createNumberArbitrary(),
  cy: createNumberArbitrary(),
  zoom: createNumberArbitrary(LIMITS.zoom),
  rotation: createNumberArbitrary(),
});

const projectFieldsArbitrary = fc.record({
  fileVersion: fc.constant(FILE_VERSION),
  id: fc.stringMatching(/^[a-z\d]{1,18}$/),
  name: nameArbitrary,
  createdAt: timestampArbitrary,
  updatedAt: timestampArbitrary,
  moves: movesArbitrary,
  lens: fc.option(lensArbitrary),
  symmetry: fc.integer(LIMITS.symmetry),
  symmetryMode: fc.constantFrom('iterated', 'plotted'),
  isMirrored: fc.boolean(),
  mirrorAngle: createNumberArbitrary(),
  palette: fc.record({name: nameArbitrary, stops: stopsArbitrary}),
  camera: cameraArbitrary,
  exposureView: cameraArbitrary,
  framings: fc.record({'1:1': cameraArbitrary}, {requiredKeys: []}),
  background: colorArbitrary,
  gamma: createNumberArbitrary(LIMITS.gamma),
  brightness: createNumberArbitrary(LIMITS.brightness),
  paletteShift: createNumberArbitrary(LIMITS.paletteShift),
  paletteRepeat: createNumberArbitrary(LIMITS.paletteRepeat),
  paletteHue: createNumberArbitrary(LIMITS.paletteHue),
  contrast: createNumberArbitrary(LIMITS.contrast),
  saturation: createNumberArbitrary(LIMITS.saturation),
  bloom: createNumberArbitrary(LIMITS.bloom),
  vignette: createNumberArbitrary(LIMITS.vignette),
  blendMode: fc.constantFrom('additive', 'subtractive'),
  clip: fc.option(clipArbitrary),
  thumbnailPath: fc.constant(''),
});

/** Generates valid projects over the whole range of each field, without using the schema. */
export const projectArbitrary = projectFieldsArbitrary.map((project) => ({
  ...project,
  clip: project.clip && {...project.clip, projectId: project.id},
}));
