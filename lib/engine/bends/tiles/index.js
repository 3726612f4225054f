import boarders from './boarders';
import boarders2 from './boarders2';
import cell from './cell';
import crackle from './crackle';
import hexes from './hexes';
import hypertile from './hypertile';
import hypertile1 from './hypertile1';
import hypertile2 from './hypertile2';
import modulus from './modulus';
import rectangles from './rectangles';
import stripes from './stripes';
import waffle from './waffle';

/** @type {import('..').BendGroup} */
export default {
  label: 'Tiles and mosaics',
  bends: [
    hypertile,
    hypertile1,
    hypertile2,
    hexes,
    crackle,
    rectangles,
    boarders,
    boarders2,
    cell,
    modulus,
    stripes,
    waffle,
  ],
};
