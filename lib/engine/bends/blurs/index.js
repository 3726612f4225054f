import blur from './blur';
import blur3d from './blur3d';
import circleblur from './circleblur';
import gaussianBlur from './gaussian-blur';
import noise from './noise';
import pie from './pie';
import sineblur from './sineblur';
import square from './square';
import starblur from './starblur';

/** @type {import('..').BendGroup} */
export default {
  label: 'Glow and mist',
  bends: [
    blur,
    gaussianBlur,
    blur3d,
    sineblur,
    circleblur,
    starblur,
    square,
    pie,
    noise,
  ],
};
