import {TAU} from '../../../math/scalar';
import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'gaussian_blur',
  label: 'Gaussian blur',
  summary: 'Paints a soft glow, or adds a pre-blur.',
  description:
    'Alone, it replaces the picture with a glow that fades gently at the edge. A small amount beside another bend softens that bend. Run it before Bubble, as a pre-blur, to make pearls.',
  defaultAmount: 0.15,
  parameters: [],
  isStochastic: true,
  isOffset: true,
  needsLinearBase: true,
  flame: {aliases: [{name: 'pre_blur', phase: 'pre'}]},
  applyBend(input, output, start, end, {amount, random}) {
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const angle = TAU * random();
      // The sum of four uniform values approximates a normal distribution.
      const radius = amount * (random() + random() + random() + random() - 2);
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
