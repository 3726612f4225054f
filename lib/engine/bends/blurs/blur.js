import {TAU} from '../../math';

/** @type {import('..').BendDefinition} */
export default {
  type: 'blur',
  label: 'Blur',
  summary: 'Paints a glowing disc.',
  description:
    'Replaces the picture with a round glow that is brightest in the middle. The other Moves then scatter it as beads of light. Amount sets its size.',
  defaultAmount: 0.3,
  parameters: [],
  isStochastic: true,
  applyBend(input, output, start, end, {amount, random}) {
    const {cos, sin} = Math;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const angle = TAU * random();
      const radius = amount * random();
      outputX[index] += radius * cos(angle);
      outputY[index] += radius * sin(angle);
    }
  },
};
