import circlecrop from './circlecrop';
import collideoscope from './collideoscope';
import crop from './crop';
import eclipse from './eclipse';
import fan from './fan';
import fan2 from './fan2';
import mirror from './mirror';
import separation from './separation';
import split2 from './split2';
import splits from './splits';
import wedge from './wedge';
import wedgeSph from './wedge-sph';

/** @type {import('..').BendGroup} */
export default {
  label: 'Cuts and crops',
  bends: [
    crop,
    circlecrop,
    splits,
    separation,
    split2,
    wedge,
    wedgeSph,
    fan,
    fan2,
    mirror,
    eclipse,
    collideoscope,
  ],
};
