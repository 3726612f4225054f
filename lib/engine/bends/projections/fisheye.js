import {swapAxes} from '../swap-axes';
import eyefish from './eyefish';

/** @type {import('..').BendDefinition} */
export default {
  type: 'fisheye',
  label: 'Fisheye',
  summary: 'Bulges the middle and flips it.',
  description:
    'Magnifies the middle of the picture as Eyefish does, and also mirrors it across the diagonal.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, context) {
    eyefish.applyBend(input, swapAxes(output), start, end, context);
  },
};
