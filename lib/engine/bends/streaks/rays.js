import {EPSILON} from '../epsilon';

/** @type {import('..').BendDefinition} */
export default {
  type: 'rays',
  label: 'Rays',
  summary: 'Bursts it into sunbeams.',
  description:
    'Smears the picture into beams that cross at the center. Amount also sets their length: from 0.5 on they have no end.',
  defaultAmount: 0.5,
  parameters: [],
  isNonlinearInAmount: true,
  isStochastic: true,
  applyBend(input, output, start, end, {amount, random}) {
    const {PI, cos, sin, tan} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale =
        (amount * amount * tan(PI * amount * random())) /
        (x * x + y * y + EPSILON);
      outputX[index] += scale * cos(x);
      outputY[index] += scale * sin(y);
    }
  },
};
