import arch from './arch';
import blade from './blade';
import blurLinear from './blur-linear';
import blurZoom from './blur-zoom';
import conic from './conic';
import cross from './cross';
import parabola from './parabola';
import radialBlur from './radial-blur';
import rays from './rays';
import secant2 from './secant2';
import tangent from './tangent';
import twintrian from './twintrian';

/** @type {import('..').BendGroup} */
export default {
  label: 'Rays and streaks',
  bends: [
    blurZoom,
    blurLinear,
    radialBlur,
    rays,
    blade,
    twintrian,
    cross,
    tangent,
    secant2,
    conic,
    parabola,
    arch,
  ],
};
