import {createSimilarity, IDENTITY_AFFINE} from '../math/affine';
import {BUILT_IN_PALETTES} from './built-in-palettes';
import {FILE_VERSION, UNKNOWN_TIMESTAMP} from './limits';
import {DEFAULT_NAME} from './names';
import {projectSchema} from './schema';

/**
 * @param {Partial<import('./types').Move>} fields `createProject` assigns a missing `id`.
 * @returns {import('./types').Move} A half-size linear Move with `fields` applied.
 */
export function createMove(fields) {
  return {
    id: '',
    ...createSimilarity({scale: 0.5}),
    weight: 1,
    colorIndex: 0,
    colorSpeed: 0.5,
    bends: [],
    post: null,
    opacity: 1,
    transitionWeights: {},
    ...fields,
  };
}

/**
 * @param {Partial<import('./types').Lens>} [fields]
 * @returns {import('./types').Lens} An enabled identity Lens with `fields` applied.
 */
export function createLens(fields) {
  return {enabled: true, ...IDENTITY_AFFINE, bend: null, post: null, ...fields};
}

/**
 * Creates a valid project that has not been stored, so its id is empty. Without `fields` it is
 * the Blank project: three Moves, because a single contracting Move draws only a dot.
 * @param {Partial<import('./types').Project>} [fields]
 * @returns {import('./types').Project}
 * @throws {import('zod').ZodError} If `fields` break the schema.
 */
export function createProject(fields) {
  return projectSchema.parse({
    fileVersion: FILE_VERSION,
    id: '',
    name: DEFAULT_NAME,
    createdAt: UNKNOWN_TIMESTAMP,
    updatedAt: UNKNOWN_TIMESTAMP,
    moves: [
      createMove({id: 'move-1', c: 0, f: -0.5, colorIndex: 0}),
      createMove({id: 'move-2', c: -0.433, f: 0.25, colorIndex: 0.5}),
      createMove({id: 'move-3', c: 0.433, f: 0.25, colorIndex: 1}),
    ],
    symmetry: 1,
    palette: BUILT_IN_PALETTES[0],
    camera: {cx: 0, cy: 0, zoom: 0.85},
    background: '#000000',
    gamma: 1,
    brightness: 1.4,
    thumbnailPath: '',
    ...fields,
  });
}
