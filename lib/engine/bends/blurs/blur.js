import {TAU} from '../../../math/scalar';
import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'blur',
  label: 'Blur',
  summary: 'Paints a glowing disc.',
  description:
    'Beside another bend, it puts the picture out of focus. Alone, it paints a round glow that the other Moves scatter as beads of light.',
  defaultAmount: 0.15,
  parameters: [],
  isStochastic: true,
  isOffset: true,
  needsLinearBase: true,
  flame: {isApproximate: ({phase}) => phase === 'pre'},
  applyBend(input, output, start, end, {amount, random}) {
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const angle = TAU * random();
      const radius = amount * random();
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
