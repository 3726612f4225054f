import disc from './disc';
import doubleSpiral from './double-spiral';
import ellipticSplits from './elliptic-splits';
import flower from './flower';
import frond from './frond';
import gasket from './gasket';
import globe from './globe';
import guilloche from './guilloche';
import hyperbolicTiling from './hyperbolic-tiling';
import juliaSet from './julia-set';
import julian from './julian';
import kaleidoscope from './kaleidoscope';
import pearls from './pearls';
import polygon from './polygon';
import smoke from './smoke';
import spiral from './spiral';
import tree from './tree';
import vortex from './vortex';
import wings from './wings';

/**
 * A family of projects: a fixed arrangement of Moves with random parameters.
 * @typedef {object} Recipe
 * @property {string[]} nouns Words for the generated name that suit the family's images.
 * @property {(randomSource: import('../../../math/random-source').RandomSource) =>
 *   Partial<import('../../types').Project>} sampleFields Returns `moves`, and optionally `lens` and
 *   the symmetry. An unbounded image also has a `camera`, because it cannot be fitted.
 */

/** @type {Recipe[]} */
export const RECIPES = [
  disc,
  doubleSpiral,
  ellipticSplits,
  flower,
  frond,
  gasket,
  globe,
  guilloche,
  hyperbolicTiling,
  juliaSet,
  julian,
  kaleidoscope,
  pearls,
  polygon,
  smoke,
  spiral,
  tree,
  vortex,
  wings,
];
