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
import spiral from './spiral';
import vortex from './vortex';
import wings from './wings';

/**
 * A family of projects: a fixed arrangement of Moves with random parameters.
 * @typedef {object} Recipe
 * @property {string[]} nouns Words for the generated name that suit the family's pictures.
 * @property {(randomSource: import('../random-source').RandomSource) =>
 *   Partial<import('../../types').Project>} drawFields Returns `moves`, and optionally `lens`, the
 *   symmetry and part of `camera`. Without a `zoom`, the camera is fitted to the picture.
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
  spiral,
  vortex,
  wings,
];
