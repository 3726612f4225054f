import {TAU} from '../../../math/scalar';
import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'circleblur',
  label: 'Circle blur',
  summary: 'Paints an even, sharp-edged disc.',
  description:
    'Replaces the picture with a flat disc of light, which the other Moves repeat like confetti. Beside another bend it blurs like a camera lens.',
  defaultAmount: 0.3,
  parameters: [],
  isStochastic: true,
  isOffset: true,
  flame: {isPlugin: true, aliases: [{name: 'blur_circle'}]},
  applyBend(input, output, start, end, {amount, random}) {
    const {sqrt} = Math;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const angle = TAU * random();
      const radius = amount * sqrt(random());
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
