import cpow from './cpow';
import disc from './disc';
import disc2 from './disc2';
import escher from './escher';
import exp from './exp';
import exponential from './exponential';
import lazysusan from './lazysusan';
import rings from './rings';
import rings2 from './rings2';
import spiral from './spiral';
import spirograph from './spirograph';
import taurus from './taurus';
import unpolar from './unpolar';
import whorl from './whorl';

/** @type {import('..').BendGroup} */
export default {
  label: 'Spirals and rings',
  bends: [
    cpow,
    escher,
    spiral,
    whorl,
    lazysusan,
    disc,
    disc2,
    rings,
    rings2,
    exponential,
    exp,
    unpolar,
    spirograph,
    taurus,
  ],
};
