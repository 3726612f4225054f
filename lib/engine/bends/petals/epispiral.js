import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'epispiral',
  label: 'Epispiral',
  summary: 'Draws a star of long spikes.',
  description:
    'Draws the picture along curved spikes that shoot out from the center. At a Thickness of 0 they are fine lines; otherwise they fill with light.',
  defaultAmount: 0.4,
  parameters: [
    {
      name: 'n',
      label: 'Spikes',
      min: 1,
      max: 12,
      defaultValue: 5,
      flameDefault: 6,
      isInteger: true,
    },
    {name: 'thickness', label: 'Thickness', min: 0, max: 2, defaultValue: 0.5},
    {
      name: 'holes',
      label: 'Hollow',
      min: -2,
      max: 2,
      defaultValue: 1,
      flameDefault: 1,
    },
  ],
  isStochastic: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params, random}) {
    const {atan2, cos} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {n: frequency, thickness, holes} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const angle = atan2(y, x);
      const length = thickness === 0 ? 1 : thickness * random();
      const radius = amount * (length / cos(frequency * angle) - holes);
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
