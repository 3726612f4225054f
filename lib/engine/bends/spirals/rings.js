import {swapAxes} from '../swap-axes';
import rings2 from './rings2';

/** @type {import('..').BendDefinition} */
export default {
  type: 'rings',
  label: 'Rings',
  summary: 'Cuts it into rings that follow the frame.',
  description:
    'Cuts the picture into overlapping rings and mirrors it across the diagonal. Move the frame left or right of the center to widen the rings.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount, affine}) {
    const params = {val: affine.c};
    rings2.applyBend(input, swapAxes(output), start, end, {amount, params});
  },
};
