import {EPSILON} from '../epsilon';

/** @type {import('..').BendDefinition} */
export default {
  type: 'curve',
  label: 'Curve',
  summary: 'Pushes a smooth bump into it.',
  description:
    'Pushes the middle of the picture sideways and up or down in one smooth bump each. Push sets how far, and Width how broad the bump is.',
  defaultAmount: 1,
  parameters: [
    {name: 'xamp', label: 'Push x', min: -2, max: 2, defaultValue: 0.3},
    {name: 'yamp', label: 'Push y', min: -2, max: 2, defaultValue: -0.3},
    {
      name: 'xlength',
      label: 'Width x',
      min: 0,
      max: 2,
      defaultValue: 0.35,
      flameDefault: 1,
    },
    {
      name: 'ylength',
      label: 'Width y',
      min: 0,
      max: 2,
      defaultValue: 0.35,
      flameDefault: 1,
    },
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {abs, exp, max} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {xamp: amplitudeX, yamp: amplitudeY} = params;
    const decayX = 1 / max(abs(params.xlength), EPSILON) ** 2;
    const decayY = 1 / max(abs(params.ylength), EPSILON) ** 2;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += amount * (x + amplitudeX * exp(-decayX * y * y));
      outputY[index] += amount * (y + amplitudeY * exp(-decayY * x * x));
    }
  },
};
