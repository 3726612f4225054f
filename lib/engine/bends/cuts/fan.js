import {swapAxes} from '../swap-axes';
import fan2 from './fan2';

/** @type {import('..').BendDefinition} */
export default {
  type: 'fan',
  label: 'Fan',
  summary: 'Shuffles it in blades that follow the frame.',
  description:
    'Cuts the picture into blades around the center, shuffles them and mirrors the result. Move the frame sideways to widen the blades, and up or down to turn the cuts.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount, affine}) {
    const params = {x: affine.c, y: affine.f};
    fan2.applyBend(input, swapAxes(output), start, end, {amount, params});
  },
};
