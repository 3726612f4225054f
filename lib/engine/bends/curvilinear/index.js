import bipolar from './bipolar';
import curl from './curl';
import diamond from './diamond';
import edisc from './edisc';
import foci from './foci';
import hyperbolic from './hyperbolic';
import mobius from './mobius';
import polar2 from './polar2';

/** @type {import('..').BendGroup} */
export default {
  label: 'Arcs and curves',
  bends: [curl, mobius, bipolar, foci, edisc, polar2, hyperbolic, diamond],
};
