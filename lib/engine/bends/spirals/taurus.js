import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'taurus',
  label: 'Torus',
  summary: 'Wraps it around a ring.',
  description:
    'Wraps the picture around a doughnut seen from above. Make the frame wider to close the ring; a Roundness other than 1 gives it lobes.',
  defaultAmount: 0.25,
  parameters: [
    {
      name: 'r',
      label: 'Ring size',
      min: 0,
      max: 6,
      defaultValue: 3,
      flameDefault: 3,
    },
    {
      name: 'n',
      label: 'Lobes',
      min: 1,
      max: 12,
      defaultValue: 5,
      flameDefault: 5,
      isInteger: true,
    },
    {
      name: 'inv',
      label: 'Roundness',
      min: 0,
      max: 2,
      defaultValue: 0.85,
      flameDefault: 1.5,
    },
  ],
  flame: {isPlugin: true, createsDepth: true, ignoredParams: ['sor']},
  applyBend(input, output, start, end, {amount, params}) {
    const {cos, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const meanRadius = params.r * params.inv;
    const amplitude = params.r - meanRadius;
    const frequency = params.n;
    for (let index = start; index < end; index++) {
      const y = inputY[index];
      const angle = inputX[index];
      const radius =
        amount * (meanRadius + amplitude * cos(frequency * angle) + sin(y));
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
