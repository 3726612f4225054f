import {EPSILON} from '../epsilon';
import waves2 from './waves2';

/** @type {import('..').BendDefinition} */
export default {
  type: 'waves',
  label: 'Waves',
  summary: 'Adds ripples that follow the frame.',
  description:
    'Makes straight lines wavy. The frame’s y arrow sets how tall the waves are, and they get finer as the frame nears the center, until they blur.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount, affine}) {
    const params = {
      scalex: affine.b,
      scaley: affine.e,
      freqx: 1 / (affine.c * affine.c + EPSILON),
      freqy: 1 / (affine.f * affine.f + EPSILON),
    };
    waves2.applyBend(input, output, start, end, {amount, params});
  },
};
