import bipolar from './bipolar';
import curl from './curl';
import diamond from './diamond';
import edisc from './edisc';
import elliptic2 from './elliptic2';
import flux from './flux';
import foci from './foci';
import hyperbolic from './hyperbolic';
import linearT from './linear-t';
import log from './log';
import mobius from './mobius';
import polar2 from './polar2';
import power from './power';

/** @type {import('..').BendGroup} */
export default {
  label: 'Arcs and curves',
  bends: [
    curl,
    mobius,
    bipolar,
    foci,
    flux,
    edisc,
    elliptic2,
    polar2,
    log,
    hyperbolic,
    diamond,
    power,
    linearT,
  ],
};
