import elliptic from './elliptic';
import horseshoe from './horseshoe';
import julia from './julia';
import linear from './linear';
import polar from './polar';
import sinusoidal from './sinusoidal';
import spherical from './spherical';
import split from './split';
import swirl from './swirl';

/** @type {import('..').BendGroup} */
export default {
  label: 'Essentials',
  bends: [
    linear,
    sinusoidal,
    spherical,
    swirl,
    horseshoe,
    polar,
    julia,
    elliptic,
    split,
  ],
};
