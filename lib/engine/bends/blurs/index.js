import blur from './blur';
import gaussianBlur from './gaussian-blur';
import noise from './noise';
import radialBlur from './radial-blur';

/** @type {import('..').BendGroup} */
export default {
  label: 'Glow and mist',
  bends: [blur, gaussianBlur, radialBlur, noise],
};
