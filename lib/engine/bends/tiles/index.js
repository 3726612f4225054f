import bent from './bent';
import boarders from './boarders';
import cross from './cross';
import fan from './fan';
import fan2 from './fan2';
import lazysusan from './lazysusan';
import ngon from './ngon';
import rectangles from './rectangles';
import splits from './splits';
import wedge from './wedge';

/** @type {import('..').BendGroup} */
export default {
  label: 'Cuts and tiles',
  bends: [
    splits,
    rectangles,
    boarders,
    ngon,
    wedge,
    fan,
    fan2,
    lazysusan,
    cross,
    bent,
  ],
};
