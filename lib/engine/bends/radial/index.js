import cpow from './cpow';
import disc from './disc';
import disc2 from './disc2';
import escher from './escher';
import ex from './ex';
import exponential from './exponential';
import heart from './heart';
import julian from './julian';
import juliascope from './juliascope';
import power from './power';
import spiral from './spiral';
import whorl from './whorl';

/** @type {import('..').BendGroup} */
export default {
  label: 'Petals and spirals',
  bends: [
    julian,
    juliascope,
    cpow,
    escher,
    spiral,
    whorl,
    disc,
    disc2,
    heart,
    ex,
    power,
    exponential,
  ],
};
