import {TAU} from '../../../math/scalar';

/** @type {import('..').BendDefinition} */
export default {
  type: 'noise',
  label: 'Noise',
  summary: 'Scatters it into mist.',
  description:
    'Scatters the picture into a fine mist around the center. A small amount beside another bend frosts the outer parts and leaves the middle sharp.',
  defaultAmount: 0.25,
  parameters: [],
  isStochastic: true,
  isOffset: true,
  needsLinearBase: true,
  flame: {isApproximate: ({phase}) => phase !== 'sum'},
  applyBend(input, output, start, end, {amount, random}) {
    const {cos, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const angle = TAU * random();
      const scale = amount * random();
      outputX[index] += scale * inputX[index] * cos(angle);
      outputY[index] += scale * inputY[index] * sin(angle);
    }
  },
};
