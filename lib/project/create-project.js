import {createSimilarity, IDENTITY_AFFINE} from '../engine/affine';
import {FILE_VERSION} from './limits';
import {projectSchema} from './schema';

/** Stands in `createdAt` and `updatedAt` until the project is first stored. */
const UNSAVED_TIMESTAMP = new Date(0).toISOString();

const DEFAULT_PALETTE = {
  name: 'Lagoon',
  stops: [
    {pos: 0, color: '#247ba0'},
    {pos: 0.333, color: '#70c1b3'},
    {pos: 0.667, color: '#f3ffbd'},
    {pos: 1, color: '#ff1654'},
  ],
};

/**
 * @param {Partial<import('./types').Move> & {id: string}} fields
 * @returns {import('./types').Move} A half-size linear Move with `fields` applied.
 */
export function createMove(fields) {
  return {
    ...createSimilarity({scale: 0.5}),
    weight: 1,
    colorIndex: 0,
    colorSpeed: 0.5,
    bends: [],
    post: null,
    opacity: 1,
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
    name: 'Untitled',
    createdAt: UNSAVED_TIMESTAMP,
    updatedAt: UNSAVED_TIMESTAMP,
    moves: [
      createMove({id: 'move-1', c: 0, f: -0.5, colorIndex: 0}),
      createMove({id: 'move-2', c: -0.433, f: 0.25, colorIndex: 0.5}),
      createMove({id: 'move-3', c: 0.433, f: 0.25, colorIndex: 1}),
    ],
    symmetry: 1,
    palette: DEFAULT_PALETTE,
    camera: {cx: 0, cy: 0, zoom: 0.85},
    background: '#000000',
    gamma: 1,
    brightness: 1.4,
    thumbnailPath: '',
    ...fields,
  });
}
