import auger from './auger';
import bent from './bent';
import bent2 from './bent2';
import curve from './curve';
import handkerchief from './handkerchief';
import oscilloscope from './oscilloscope';
import pdj from './pdj';
import popcorn from './popcorn';
import popcorn2 from './popcorn2';
import waves from './waves';
import waves2 from './waves2';

/** @type {import('..').BendGroup} */
export default {
  label: 'Waves and folds',
  bends: [
    waves,
    waves2,
    auger,
    curve,
    oscilloscope,
    popcorn,
    popcorn2,
    pdj,
    handkerchief,
    bent,
    bent2,
  ],
};
