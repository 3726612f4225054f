import disc from './disc';
import doubleSpiral from './double-spiral';
import ellipticSplits from './elliptic-splits';
import filaments from './filaments';
import gnarl from './gnarl';
import hyperbolicTiling from './hyperbolic-tiling';
import julian from './julian';
import marbling from './marbling';
import paisley from './paisley';
import rose from './rose';
import smoke from './smoke';
import spheres from './spheres';
import spiral from './spiral';
import squareTiling from './square-tiling';
import vortex from './vortex';

/**
 * A family of projects: a fixed arrangement of Moves with random parameters.
 * @typedef {object} Recipe
 * @property {string[]} nouns Words for the generated name that suit the family's images.
 * @property {Record<string, number>} [minMetrics] Overrides the generator's lower bounds of the
 *   `ImageMetrics`.
 * @property {boolean} [isSubtractiveAllowed] Whether its images also suit a light background.
 * @property {(randomSource: import('../../../math/random-source').RandomSource) =>
 *   Partial<import('../../types').Project>} sampleFields Returns `moves`, a `camera` in which the
 *   image fills a portrait screen, and optionally `lens` and the symmetry.
 */

/**
 * Consecutive seeds use consecutive recipes, so similar ones are apart.
 * @type {Recipe[]}
 */
export const RECIPES = [
  julian,
  smoke,
  vortex,
  ellipticSplits,
  gnarl,
  hyperbolicTiling,
  paisley,
  disc,
  spheres,
  marbling,
  squareTiling,
  spiral,
  filaments,
  doubleSpiral,
  rose,
];
