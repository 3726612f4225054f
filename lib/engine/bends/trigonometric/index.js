import cos from './cos';
import cosh from './cosh';
import cosine from './cosine';
import cot from './cot';
import coth from './coth';
import csc from './csc';
import csch from './csch';
import sec from './sec';
import sech from './sech';
import sin from './sin';
import sinh from './sinh';
import tan from './tan';
import tanh from './tanh';

/** @type {import('..').BendGroup} */
export default {
  label: 'Loops and lobes',
  bends: [
    cosine,
    sin,
    cos,
    tan,
    sec,
    csc,
    cot,
    sinh,
    cosh,
    tanh,
    sech,
    csch,
    coth,
  ],
};
