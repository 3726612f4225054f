import bubble from './bubble';
import bwraps from './bwraps';
import cylinder from './cylinder';
import eyefish from './eyefish';
import fisheye from './fisheye';
import hemisphere from './hemisphere';
import loonie from './loonie';
import perspective from './perspective';
import scry from './scry';
import twoface from './twoface';

/** @type {import('..').BendGroup} */
export default {
  label: 'Globes and glass',
  bends: [
    bubble,
    bwraps,
    hemisphere,
    eyefish,
    fisheye,
    cylinder,
    perspective,
    loonie,
    scry,
    twoface,
  ],
};
