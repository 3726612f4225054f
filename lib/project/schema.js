import * as z from 'zod';

import {BEND_DEFINITIONS} from '../engine/bends';
import {clampToRange} from '../math/scalar';
import {assignBaseValue} from './clip';
import {
  BEND_PHASES,
  CHANGE_PARAMS,
  CLIP_FRAME_RATES,
  CLIP_SIZES,
  FILE_VERSION,
  LIMITS,
  MAX_MAGNITUDE,
  QUALITY_LEVELS,
  UNKNOWN_TIMESTAMP,
} from './limits';
import {assignUniqueMoveIds} from './move-ids';
import {createValidName, isValidName} from './names';

const createNumberSchema = ({min, max}) => z.number().min(min).max(max);

const createArraySchema = (itemSchema, {min, max}) =>
  z.array(itemSchema).min(min).max(max);

/** Clamps instead of rejecting, so that no sequence of edits makes a project unsavable. */
const clampedNumberSchema = z
  .number()
  .overwrite((value) =>
    clampToRange(value, {min: -MAX_MAGNITUDE, max: MAX_MAGNITUDE}),
  );

function normalizeHexColor(color) {
  const digits = color.replace('#', '').toLowerCase();
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** Accepts three or six hex digits in either case, and yields `#rrggbb`. */
export const colorSchema = z
  .string()
  .regex(/^#?([\da-f]{3}){1,2}$/i)
  .overwrite(normalizeHexColor);

const affineSchema = z.object({
  a: clampedNumberSchema,
  b: clampedNumberSchema,
  c: clampedNumberSchema,
  d: clampedNumberSchema,
  e: clampedNumberSchema,
  f: clampedNumberSchema,
});

// A schema is slow to build, so the bends share what they can.
const anyNumberSchema = z.number();
const emptyParamsSchema = z.object({}).prefault({});
const amountSchema = createNumberSchema(LIMITS.bendAmount);
const phaseSchema = z.enum(BEND_PHASES).default('sum');
const amountScaleSchema = createNumberSchema(LIMITS.bendAmountScale).optional();

function createParameterSchema(parameter) {
  const schema = parameter.isRangeStrict
    ? createNumberSchema(parameter)
    : anyNumberSchema;
  return schema.default(parameter.defaultValue);
}

function createBendSchema({type, parameters}) {
  const paramsShape = Object.fromEntries(
    parameters.map((parameter) => [
      parameter.name,
      createParameterSchema(parameter),
    ]),
  );
  return z.object({
    type: z.literal(type),
    amount: amountSchema,
    params:
      parameters.length > 0
        ? z.object(paramsShape).prefault({})
        : emptyParamsSchema,
    phase: phaseSchema,
    amountScale: amountScaleSchema,
  });
}

/** It is lazy, because a worker imports this module and rarely validates a project. */
const bendSchema = z.lazy(() =>
  z.discriminatedUnion('type', BEND_DEFINITIONS.map(createBendSchema)),
);

const moveSchema = z.object({
  id: z.string().catch(''),
  ...affineSchema.shape,
  weight: createNumberSchema(LIMITS.weight),
  colorIndex: createNumberSchema(LIMITS.colorIndex),
  colorSpeed: createNumberSchema(LIMITS.colorSpeed),
  bends: createArraySchema(bendSchema, LIMITS.bendCount),
  post: affineSchema.nullable().default(null),
  opacity: createNumberSchema(LIMITS.opacity).default(1),
  transitionWeights: z
    .record(z.string(), createNumberSchema(LIMITS.transitionWeight))
    .default({}),
});

const lensSchema = z.object({
  enabled: z.boolean(),
  ...affineSchema.shape,
  bend: bendSchema.nullable().default(null),
  post: affineSchema.nullable().default(null),
});

/**
 * Sorts `stops` and makes them start at 0 and end at 1. A missing edge stop is added, which
 * keeps the gradient; only a full palette has its outermost stop moved instead.
 */
function normalizeStops(stops) {
  const sorted = [...stops].sort((first, second) => first.pos - second.pos);
  const isFull = () => sorted.length === LIMITS.stopCount.max;
  if (sorted[0].pos > 0) {
    const {color} = isFull() ? sorted.shift() : sorted[0];
    sorted.unshift({pos: 0, color});
  }
  if (sorted[sorted.length - 1].pos < 1) {
    const {color} = isFull() ? sorted.pop() : sorted[sorted.length - 1];
    sorted.push({pos: 1, color});
  }
  return sorted;
}

const stopSchema = z.object({
  pos: createNumberSchema(LIMITS.stopPosition),
  color: colorSchema,
});

/** Validates and normalizes a `Palette`. */
export const paletteSchema = z.object({
  name: z.string().default(''),
  stops: createArraySchema(stopSchema, LIMITS.stopCount).transform(
    normalizeStops,
  ),
});

const changeSchema = z.object({
  targetId: z.string(),
  param: z.enum(CHANGE_PARAMS),
  from: clampedNumberSchema,
  to: clampedNumberSchema,
  baseValue: clampedNumberSchema.optional(),
  bendType: z.string().optional(),
  bendPhase: z.enum(BEND_PHASES).optional(),
});

const clipSchema = z.object({
  projectId: z.string().catch(''),
  changes: createArraySchema(changeSchema, LIMITS.changeCount),
  durationSec: createNumberSchema(LIMITS.clipDuration),
  fps: z.literal(CLIP_FRAME_RATES),
  format: z.enum(['gif', 'mp4']),
  size: z.enum(CLIP_SIZES).default(CLIP_SIZES[0]),
  quality: z.enum(QUALITY_LEVELS).default('good'),
  loopMode: z.enum(['restart', 'alternate', 'seamless']).default('restart'),
});

const cameraSchema = z.object({
  cx: clampedNumberSchema,
  cy: clampedNumberSchema,
  zoom: createNumberSchema(LIMITS.zoom),
  rotation: clampedNumberSchema.default(0),
});

const timestampSchema = z.iso
  .datetime({offset: true, local: true})
  .catch(UNKNOWN_TIMESTAMP);

const projectFieldsSchema = z.object({
  fileVersion: z.literal(FILE_VERSION),
  id: z.string().catch(''),
  name: z.string().trim().refine(isValidName).transform(createValidName),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  moves: createArraySchema(moveSchema, LIMITS.moveCount).transform(
    assignUniqueMoveIds,
  ),
  lens: lensSchema.nullable().default(null),
  symmetry: createNumberSchema(LIMITS.symmetry).int(),
  symmetryMode: z.enum(['iterated', 'plotted']).default('iterated'),
  isMirrored: z.boolean().default(false),
  mirrorAngle: clampedNumberSchema.default(0),
  palette: paletteSchema,
  paletteShift: createNumberSchema(LIMITS.paletteShift).default(0),
  paletteRepeat: createNumberSchema(LIMITS.paletteRepeat).default(1),
  paletteHue: createNumberSchema(LIMITS.paletteHue).default(0),
  camera: cameraSchema,
  exposureView: cameraSchema.optional(),
  framings: z.record(z.string(), cameraSchema).default({}),
  background: colorSchema,
  gamma: createNumberSchema(LIMITS.gamma),
  brightness: createNumberSchema(LIMITS.brightness),
  contrast: createNumberSchema(LIMITS.contrast).default(1),
  saturation: createNumberSchema(LIMITS.saturation).default(1),
  bloom: createNumberSchema(LIMITS.bloom).default(0),
  vignette: createNumberSchema(LIMITS.vignette).default(0),
  blendMode: z.enum(['additive', 'subtractive']).default('additive'),
  clip: clipSchema.nullable().default(null),
  thumbnailPath: z.string().catch(''),
});

/** A clip is stored inside its project, which supplies `projectId` and each missing `baseValue`. */
const linkClip = (project) => ({
  ...project,
  clip: project.clip && {
    ...project.clip,
    projectId: project.id,
    changes: project.clip.changes.map((change) =>
      assignBaseValue(project, change),
    ),
  },
});

const addExposureView = (project) => ({
  ...project,
  exposureView: project.exposureView ?? project.camera,
});

/** Validates a `Project`, fills in its optional fields and drops unknown keys. */
export const projectSchema = projectFieldsSchema
  .transform(linkClip)
  .transform(addExposureView);
